/** Interface state that more than one scene, or sync/, reads. It is not persisted. */
export default function createUiSlice({ set, get, services }) {
  return {
    // { id, errorCode } or { id, message, onUndo? }, shown by NoticeSnackbar.
    notice: null,
    previewRingtoneId: null,
    // True once the user has touched the app during the current ringing.
    isRingingAcknowledged: false,
    isBedsideMode: false,

    showNotice: (notice) =>
      set({ notice: { ...notice, id: services.random.createId() } }),
    dismissNotice(noticeId) {
      if (get().notice?.id === noticeId) {
        set({ notice: null });
      }
    },
    setPreviewRingtoneId: (previewRingtoneId) => set({ previewRingtoneId }),
    setRingingAcknowledged: (isRingingAcknowledged) =>
      set({ isRingingAcknowledged }),
    setBedsideMode: (isBedsideMode) => set({ isBedsideMode }),
  };
}
