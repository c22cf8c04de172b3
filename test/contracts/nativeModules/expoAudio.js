export default function createExpoAudio() {
  const players = [];
  const state = { audioMode: null, isSessionBusy: false };

  class AudioPlayer extends globalThis.expo.EventEmitter {
    paused = true;
    isReleased = false;

    constructor() {
      super();
      players.push(this);
    }

    play() {
      if (state.isSessionBusy) {
        throw new Error("Session activation failed");
      }
      this.paused = false;
    }

    pause() {
      this.paused = true;
    }

    remove() {}

    release() {
      this.isReleased = true;
    }
  }

  return {
    expoModules: {
      ExpoAudio: {
        AudioPlayer,
        AudioRecorder: class {},
        async setAudioModeAsync(audioMode) {
          state.audioMode = audioMode;
        },
      },
    },

    state,
    players,
  };
}
