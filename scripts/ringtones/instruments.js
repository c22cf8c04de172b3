/*
 * Additive instruments. Partial n has the frequency ratios[n] times the pitch and the
 * amplitude gains[n]. It decays by decayRate + damping * (ratio - 1) nepers per second.
 * An instrument with releaseSeconds stops with its note; the others ring out.
 */
module.exports = {
  chime: {
    ratios: [1, 2, 3, 4.2, 5.4],
    gains: [1, 0.35, 0.2, 0.14, 0.06],
    decayRate: 2.2,
    damping: 1.4,
    attackSeconds: 0.003,
  },
  marimba: {
    ratios: [1, 2, 4, 9.2],
    gains: [1, 0.08, 0.45, 0.12],
    decayRate: 6,
    damping: 4,
    attackSeconds: 0.002,
  },
  musicBox: {
    ratios: [1, 1.003, 2, 6.27],
    gains: [1, 0.4, 0.15, 0.25],
    decayRate: 2.8,
    damping: 2.5,
    attackSeconds: 0.001,
  },
  guitar: {
    ratios: [1, 2, 3, 4, 5, 6, 7, 8],
    gains: [0.8, 0.8, 0.55, 0.3, 0.12, 0.18, 0.14, 0.08],
    decayRate: 3.5,
    damping: 1.2,
    attackSeconds: 0.002,
  },
  steelDrum: {
    ratios: [1, 2, 2.012, 3, 4.02],
    gains: [1, 0.6, 0.3, 0.35, 0.14],
    decayRate: 4.5,
    damping: 0.9,
    attackSeconds: 0.009,
  },
  bell: {
    ratios: [0.5, 1, 1.2, 1.5, 2, 3, 4.1],
    gains: [0.25, 0.8, 0.45, 0.2, 1, 0.45, 0.2],
    decayRate: 1.5,
    damping: 0.8,
    attackSeconds: 0.002,
  },
  pad: {
    ratios: [1, 1.004, 2, 3],
    gains: [1, 0.6, 0.4, 0.1],
    decayRate: 0.2,
    damping: 0,
    attackSeconds: 0.25,
    releaseSeconds: 0.4,
  },
  flute: {
    ratios: [1, 2, 3, 4],
    gains: [1, 0.35, 0.14, 0.04],
    decayRate: 0.3,
    damping: 0,
    attackSeconds: 0.05,
    releaseSeconds: 0.08,
    vibrato: { depth: 0.005, frequencyHz: 5.2 },
  },
  bird: {
    ratios: [1],
    gains: [1],
    decayRate: 14,
    damping: 0,
    attackSeconds: 0.012,
    releaseSeconds: 0.02,
    vibrato: { depth: 0.12, frequencyHz: 11 },
  },
  brass: {
    ratios: [1, 2, 3, 4, 5, 6, 7],
    gains: [0.8, 1, 0.8, 0.6, 0.4, 0.25, 0.12],
    decayRate: 1.2,
    damping: 0.3,
    attackSeconds: 0.025,
    releaseSeconds: 0.02,
    vibrato: { depth: 0.003, frequencyHz: 6 },
  },
};
