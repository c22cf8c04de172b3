const instruments = require("./instruments");

const SAMPLE_RATE = 22050;
const PEAK_AMPLITUDE = 10 ** (-1 / 20);
const SATURATION_DRIVE = 1.5;
const INAUDIBLE_DECAY_NEPERS = 8;
const NOTE_NAMES = [
  "C",
  "C#",
  "D",
  "D#",
  "E",
  "F",
  "F#",
  "G",
  "G#",
  "A",
  "A#",
  "B",
];
const ECHOES = [
  { delaySeconds: 0.047, gain: 0.18 },
  { delaySeconds: 0.113, gain: 0.13 },
  { delaySeconds: 0.197, gain: 0.09 },
  { delaySeconds: 0.311, gain: 0.05 },
];

function getFrequencyHz(pitch) {
  const octave = Number(pitch.at(-1));
  const semitonesFromA4 =
    NOTE_NAMES.indexOf(pitch.slice(0, -1)) - 9 + 12 * (octave - 4);
  return 440 * 2 ** (semitonesFromA4 / 12);
}

function parseNotes(notation, { stepCount, stepSeconds }) {
  const steps = notation.match(/[^\s|]+/g);
  if (stepCount % steps.length !== 0) {
    throw new RangeError(
      `A track of ${steps.length} steps does not divide stepCount ${stepCount}`,
    );
  }
  const notes = [];
  for (let stepIndex = 0; stepIndex < stepCount; stepIndex += 1) {
    const step = steps[stepIndex % steps.length];
    if (step === "-") {
      notes.at(-1).durationSeconds += stepSeconds;
    } else if (step !== ".") {
      notes.push({
        step,
        startSeconds: stepIndex * stepSeconds,
        durationSeconds: stepSeconds,
      });
    }
  }
  return notes.flatMap(({ step, ...timing }) =>
    step
      .split("+")
      .map((pitch) => ({ ...timing, frequencyHz: getFrequencyHz(pitch) })),
  );
}

/** Returns the time at which the oscillator is read; the sine term is the integral of the vibrato. */
function applyVibrato(seconds, vibrato) {
  if (!vibrato) {
    return seconds;
  }
  const angularFrequency = 2 * Math.PI * vibrato.frequencyHz;
  return (
    seconds +
    (vibrato.depth * Math.sin(angularFrequency * seconds)) / angularFrequency
  );
}

// Sample indexes wrap around, so the tail of the last note continues at the start of the loop.
function mixNote(samples, note, instrument, trackGain) {
  const {
    ratios,
    gains,
    decayRate,
    damping,
    attackSeconds,
    releaseSeconds,
    vibrato,
  } = instrument;
  const lengthSeconds = releaseSeconds
    ? note.durationSeconds + releaseSeconds
    : INAUDIBLE_DECAY_NEPERS / decayRate;
  const startIndex = Math.round(note.startSeconds * SAMPLE_RATE);
  const audibleRatios = ratios.filter(
    (ratio) => ratio * note.frequencyHz < 0.45 * SAMPLE_RATE,
  );

  audibleRatios.forEach((ratio, partialIndex) => {
    const partialDecayRate = decayRate + damping * (ratio - 1);
    for (let index = 0; index < lengthSeconds * SAMPLE_RATE; index += 1) {
      const seconds = index / SAMPLE_RATE;
      const release =
        (lengthSeconds - seconds) / (releaseSeconds ?? attackSeconds);
      const envelope =
        Math.min(1, seconds / attackSeconds, release) *
        Math.exp(-partialDecayRate * seconds);
      const phase =
        2 * Math.PI * ratio * note.frequencyHz * applyVibrato(seconds, vibrato);
      samples[(startIndex + index) % samples.length] +=
        trackGain * gains[partialIndex] * envelope * Math.sin(phase);
    }
  });
}

function addEchoes(samples) {
  return samples.map((sample, index) =>
    ECHOES.reduce(
      (sum, { delaySeconds, gain }) =>
        sum + gain * samples.at(index - Math.round(delaySeconds * SAMPLE_RATE)),
      sample,
    ),
  );
}

function normalizePeak(samples, amplitude) {
  const peak = samples.reduce(
    (max, sample) => Math.max(max, Math.abs(sample)),
    0,
  );
  return samples.map((sample) => (sample * amplitude) / peak);
}

/** Returns one seamless loop of score as mono samples in [-1, 1]. */
function renderScore(score) {
  const samples = new Float64Array(
    Math.round(score.stepCount * score.stepSeconds * SAMPLE_RATE),
  );
  for (const track of score.tracks) {
    for (const note of parseNotes(track.notes, score)) {
      mixNote(samples, note, instruments[track.instrument], track.gain);
    }
  }
  // Soft saturation raises the loudness without raising the peak.
  const saturatedSamples = normalizePeak(
    addEchoes(samples),
    SATURATION_DRIVE,
  ).map(Math.tanh);
  return normalizePeak(saturatedSamples, PEAK_AMPLITUDE);
}

module.exports = { renderScore, SAMPLE_RATE };
