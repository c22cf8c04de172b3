import { readFileSync } from "node:fs";
import { WaveFile } from "wavefile";

import ringtones from "./ringtones.json";

const convertToDecibels = (amplitude) => 20 * Math.log10(amplitude / 32768);
const getPeak = (samples) =>
  samples.reduce(
    (peak, sample) => (sample ** 2 > peak ** 2 ? sample : peak),
    0,
  );

describe.each(ringtones)("$id", ({ id }) => {
  const waveFile = new WaveFile(readFileSync(`${__dirname}/${id}.wav`));
  const samples = waveFile.getSamples();

  // iOS replaces a notification sound of 30 seconds or more with its default sound.
  test("is linear PCM of 25 to 29 seconds", () => {
    expect(waveFile.fmt.audioFormat).toBe(1);
    expect(
      Math.abs(samples.length / waveFile.fmt.sampleRate - 27),
    ).toBeLessThanOrEqual(2);
  });

  test("peaks at -1 dBFS", () => {
    expect(convertToDecibels(Math.abs(getPeak(samples)))).toBeCloseTo(-1, 1);
  });

  test("has an RMS level of at least -16 dBFS", () => {
    const meanSquare =
      samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length;

    expect(convertToDecibels(Math.sqrt(meanSquare))).toBeGreaterThanOrEqual(
      -16,
    );
  });

  test("loops with no larger step than those just before the loop point", () => {
    const tail = samples.slice(-500);
    const steps = tail.slice(1).map((sample, index) => sample - tail[index]);

    expect(Math.abs(samples[0] - samples.at(-1))).toBeLessThanOrEqual(
      Math.abs(getPeak(steps)),
    );
  });
});
