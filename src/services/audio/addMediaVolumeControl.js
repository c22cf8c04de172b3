import { getVolume, setVolume } from "react-native-volume-manager";

import logError from "~/lib/logError";

const MIN_RINGING_VOLUME = 0.6;
// setVolume truncates volume × step count, so a rounding error would lose a whole step.
const TRUNCATION_MARGIN = 0.001;

/**
 * Android only, where expo-audio plays on the media stream. Returns audio with a low
 * media volume raised while a ringtone plays. A volume failure never affects playback.
 */
export default function addMediaVolumeControl(audio) {
  let originalVolume = null;

  async function raiseVolume() {
    try {
      const { volume } = await getVolume();
      if (volume < MIN_RINGING_VOLUME) {
        originalVolume ??= volume;
        await setVolume(MIN_RINGING_VOLUME + TRUNCATION_MARGIN);
      }
    } catch (error) {
      logError("Raising the media volume", error);
    }
  }

  async function restoreVolume() {
    try {
      if (originalVolume !== null) {
        await setVolume(originalVolume + TRUNCATION_MARGIN);
        originalVolume = null;
      }
    } catch (error) {
      logError("Restoring the media volume", error);
    }
  }

  return {
    onProgress: audio.onProgress,
    // Playback comes first: it pauses other apps, which would otherwise get louder.
    async playRingtone(ringtoneId) {
      await audio.playRingtone(ringtoneId);
      await raiseVolume();
    },
    async playPreview(ringtoneId) {
      await restoreVolume();
      await audio.playPreview(ringtoneId);
    },
    async stopPlayback() {
      await audio.stopPlayback();
      await restoreVolume();
    },
  };
}
