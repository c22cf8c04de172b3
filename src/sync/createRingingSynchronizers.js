import getRingingRingtoneId from "~/domain/getRingingRingtoneId";

import createSynchronizer from "./createSynchronizer";

/** Sound, vibration and the screen lock are separate, so a failure of one spares the others. */
export default function createRingingSynchronizers(store, { audio, device }) {
  let hasStartedRinging = false;

  // Ringing starts only while the app is active, and then continues in the background.
  function resolveRingtoneId() {
    const { data, isAppActive } = store.getState();
    const ringtoneId = getRingingRingtoneId(data);
    hasStartedRinging =
      ringtoneId !== null && (hasStartedRinging || isAppActive);
    return hasStartedRinging ? ringtoneId : null;
  }

  function syncRingtone({ ringtoneId, previewRingtoneId }) {
    if (ringtoneId) {
      return audio.playRingtone(ringtoneId);
    }
    return previewRingtoneId
      ? audio.playPreview(previewRingtoneId)
      : audio.stopPlayback();
  }

  return [
    createSynchronizer({
      name: "syncRingtone",
      getTarget: () => ({
        ringtoneId: resolveRingtoneId(),
        previewRingtoneId: store.getState().previewRingtoneId,
      }),
      applyTarget: syncRingtone,
    }),
    createSynchronizer({
      name: "syncVibration",
      getTarget: () =>
        resolveRingtoneId() !== null && store.getState().isAppActive,
      applyTarget: device.setVibrating,
    }),
    createSynchronizer({
      name: "syncKeepAwake",
      getTarget: () =>
        resolveRingtoneId() !== null || store.getState().isBedsideMode,
      applyTarget: device.setKeepAwake,
    }),
  ];
}
