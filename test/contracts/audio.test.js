import { createRange } from "~/lib/collections";
import { SECOND_MS } from "~/lib/time";
import allowLoggedErrors from "~test/allowLoggedErrors";

import {
  describeOnPlatform,
  setUpFakeServices,
  setUpRealServices,
} from "./setUpServices";

function setUpFakeAudio() {
  const { audio } = setUpFakeServices();
  return {
    audio,
    getSoundCount: () => (audio.controls.getPlayingRingtoneId() ? 1 : 0),
  };
}

function setUpRealAudio() {
  const { audio, native } = setUpRealServices();
  return {
    audio,
    getSoundCount: () =>
      native.audio.players.filter(({ paused }) => !paused).length,
  };
}

describe.each([
  ["fake", setUpFakeAudio],
  ["real", setUpRealAudio],
])("%s audio", (_, setUpAudio) => {
  test("plays one sound at a time", async () => {
    const { audio, getSoundCount } = setUpAudio();

    await audio.playPreview("dewdrops");
    await audio.playRingtone("dewdrops");
    await audio.playRingtone("bell_tower");

    expect(getSoundCount()).toBe(1);
  });

  test("stops, also when called twice", async () => {
    const { audio, getSoundCount } = setUpAudio();
    await audio.playRingtone("dewdrops");

    await audio.stopPlayback();
    await audio.stopPlayback();

    expect(getSoundCount()).toBe(0);
  });
});

describe("native playback", () => {
  let audio;
  let native;

  beforeEach(() => {
    ({ audio, native } = setUpRealServices());
  });

  test("a ringtone loops at full volume through silent mode", async () => {
    await audio.playRingtone("dewdrops");

    expect(native.audio.players).toMatchObject([{ loop: true, volume: 1 }]);
    expect(native.audio.state.audioMode).toEqual({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: "doNotMix",
    });
  });

  test("a status update of the player reaches onProgress", async () => {
    const listener = jest.fn();
    audio.onProgress(listener);
    await audio.playRingtone("dewdrops");

    native.audio.players[0].emit("playbackStatusUpdate", { playing: true });

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test.each(["playRingtone", "playPreview"])(
    "repeating %s does not restart the sound",
    async (methodName) => {
      await audio[methodName]("dewdrops");
      await audio[methodName]("dewdrops");

      expect(native.audio.players).toHaveLength(1);
    },
  );

  test.each([
    ["playRingtone", false],
    ["playPreview", true],
  ])(
    "after an interruption of %s, paused is %s",
    async (methodName, expected) => {
      await audio[methodName]("dewdrops");

      native.audio.players[0].pause();
      jest.advanceTimersByTime(SECOND_MS);

      expect(native.audio.players[0].paused).toBe(expected);
    },
  );

  test("a ringtone that starts during a call plays when the call ends", async () => {
    native.audio.state.isSessionBusy = true;
    await expect(audio.playRingtone("dewdrops")).rejects.toThrow("Session");
    jest.advanceTimersByTime(5 * SECOND_MS);

    native.audio.state.isSessionBusy = false;
    jest.advanceTimersByTime(SECOND_MS);

    expect(native.audio.players).toMatchObject([{ paused: false }]);
  });

  test("a stopped player is released and not resumed", async () => {
    await audio.playRingtone("dewdrops");

    await audio.stopPlayback();
    jest.advanceTimersByTime(5 * SECOND_MS);

    expect(native.audio.players).toMatchObject([
      { paused: true, isReleased: true },
    ]);
  });

  describeOnPlatform("android", () => {
    test.each([
      ["playRingtone", 0, 9],
      ["playRingtone", 14, 14],
      ["playPreview", 0, 0],
    ])(
      "%s at media volume step %d plays at step %d of 15",
      async (methodName, step, expected) => {
        native.volume.steps.music = step;

        await audio[methodName]("dewdrops");

        expect(native.volume.steps.music).toBe(expected);
      },
    );

    test.each([15, 25, 100, 150])(
      "every one of %d volume steps is restored exactly",
      async (stepCount) => {
        native.volume.stepCounts.music = stepCount;
        for (const step of createRange(stepCount + 1)) {
          native.volume.steps.music = step;

          await audio.playRingtone("dewdrops");
          await audio.playRingtone("bell_tower");
          await audio.stopPlayback();

          expect(native.volume.steps.music).toBe(step);
        }
      },
    );

    test("the ringtone plays when the volume cannot be read", async () => {
      allowLoggedErrors(/Raising the media volume/);
      native.volume.mocks.getVolume.mockRejectedValue(new Error("Unavailable"));

      await audio.playRingtone("dewdrops");

      expect(native.audio.players).toMatchObject([{ paused: false }]);
    });
  });
});
