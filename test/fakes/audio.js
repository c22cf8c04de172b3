import createEmitter from "~/lib/createEmitter";

/** Records what plays. With outputAudio, a real audio service, it also makes the sound. */
export default function createFakeAudio(outputAudio) {
  const progressEmitter = createEmitter();
  let playingRingtoneId = null;
  let isLoadFailing = false;

  function createPlayMethod(methodName) {
    return async (ringtoneId) => {
      if (isLoadFailing) {
        throw new Error(`Failed to load ringtone ${ringtoneId}`);
      }
      await outputAudio?.[methodName](ringtoneId);
      playingRingtoneId = ringtoneId;
    };
  }

  return {
    playRingtone: createPlayMethod("playRingtone"),
    playPreview: createPlayMethod("playPreview"),
    async stopPlayback() {
      playingRingtoneId = null;
      await outputAudio?.stopPlayback();
    },
    onProgress: progressEmitter.subscribe,

    controls: {
      async handleTimeChange() {
        if (playingRingtoneId) {
          await progressEmitter.emit();
        }
      },
      getPlayingRingtoneId: () => playingRingtoneId,
      setLoadFailing(isFailing) {
        isLoadFailing = isFailing;
      },
    },
  };
}
