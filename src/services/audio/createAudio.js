import { createAudioPlayer, setAudioModeAsync } from "expo-audio";

import RINGTONE_SOURCES from "~/assets/ringtones/ringtoneSources";
import createEmitter from "~/lib/createEmitter";
import { SECOND_MS } from "~/lib/time";

// Each call replaces the whole mode, and playsInSilentMode defaults to false on iOS.
const AUDIO_MODE = {
  playsInSilentMode: true,
  shouldPlayInBackground: true,
  interruptionMode: "doNotMix",
};
const RESUME_INTERVAL_MS = SECOND_MS;

// A call, focus loss and headphone removal leave the player paused.
function resumePlayer(player) {
  try {
    if (player.paused) {
      player.play();
    }
  } catch {
    // On iOS, play throws for as long as a call holds the audio session.
  }
}

/** Callers await each call before the next. Repeating a call does not restart the sound. */
export default function createAudio() {
  const progressEmitter = createEmitter();
  let playback = null;

  async function stopPlayback() {
    if (!playback) {
      return;
    }
    const { player, resumeIntervalId } = playback;
    playback = null;
    clearInterval(resumeIntervalId);
    player.pause();
    // remove only unregisters the player; release frees it.
    player.remove();
    player.release();
  }

  async function startPlayback({ ringtoneId, isPreview }) {
    await stopPlayback();
    await setAudioModeAsync(AUDIO_MODE);
    const player = createAudioPlayer(RINGTONE_SOURCES[ringtoneId]);
    const resumeIntervalId = isPreview
      ? undefined
      : setInterval(() => resumePlayer(player), RESUME_INTERVAL_MS);
    playback = { ringtoneId, isPreview, player, resumeIntervalId };
    player.addListener("playbackStatusUpdate", () => progressEmitter.emit());
    player.loop = true;
    player.volume = 1;
    player.play();
  }

  return {
    async playRingtone(ringtoneId) {
      if (playback?.ringtoneId === ringtoneId && !playback.isPreview) {
        // The interval does not run while an Android app is in the background.
        resumePlayer(playback.player);
      } else {
        await startPlayback({ ringtoneId, isPreview: false });
      }
    },
    /** Unlike a ringtone, a preview stays paused after an interruption. */
    async playPreview(ringtoneId) {
      if (playback?.ringtoneId !== ringtoneId || !playback.isPreview) {
        await startPlayback({ ringtoneId, isPreview: true });
      }
    },
    stopPlayback,
    /** The native player emits this about twice a second, also in the background. */
    onProgress: progressEmitter.subscribe,
  };
}
