import { createAudioPlayer, setAudioModeAsync } from "expo-audio";

import RINGTONE_SOURCES from "~/assets/ringtones/ringtoneSources";
import { SECOND_MS } from "~/lib/time";

// Each call replaces the whole mode, and playsInSilentMode defaults to false natively.
const AUDIO_MODE = {
  playsInSilentMode: true,
  shouldPlayInBackground: true,
  interruptionMode: "doNotMix",
};

/** Callers await each call before the next. Repeating a call does not restart the sound. */
export default function createAudio() {
  let playback = null;

  async function stopPlayback() {
    if (playback) {
      clearInterval(playback.intervalId);
      playback.player.pause();
      playback.player.remove();
      playback = null;
    }
  }

  async function startPlayback(ringtoneId) {
    if (playback?.ringtoneId === ringtoneId) {
      return;
    }
    await stopPlayback();
    await setAudioModeAsync(AUDIO_MODE);
    const player = createAudioPlayer(RINGTONE_SOURCES[ringtoneId]);
    player.loop = true;
    player.volume = 1;
    player.play();
    // Focus loss and headphone removal leave the player paused.
    const intervalId = setInterval(() => {
      if (player.paused) {
        player.play();
      }
    }, SECOND_MS);
    playback = { ringtoneId, player, intervalId };
  }

  return {
    playRingtone: startPlayback,
    playPreview: startPlayback,
    stopPlayback,
  };
}
