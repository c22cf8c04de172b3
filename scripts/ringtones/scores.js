/*
 * A score loops for stepCount steps of stepSeconds. In a track each word is one step:
 * a pitch, a chord joined by "+", "-" to hold the previous note or "." for a rest.
 * "|" only marks bars. A track shorter than the score repeats.
 */
module.exports = {
  first_light: {
    stepSeconds: 0.21,
    stepCount: 128,
    tracks: [
      {
        instrument: "chime",
        gain: 1,
        notes: `
          E5 . G5 C6 . D6 E6 . | D6 . B5 . G5 . . . | C6 . E6 A6 . G6 E6 . | F6 . C6 . A5 . . . |
          G5 . C6 E6 . F6 G6 . | A6 . G6 . D6 . B5 . | A5 C6 F6 . E6 . C6 . | D6 . . . G6 . . . |
          E6 . G6 E6 . D6 C6 . | B5 . D6 . G6 . . . | A6 . E6 C6 . D6 E6 . | F6 . A6 . C7 . . . |
          G6 . E6 C6 . E6 G6 . | B6 . G6 . D6 . G6 . | A6 G6 F6 . C6 . A5 . | B5 . D6 . G5 . . .`,
      },
      {
        instrument: "pad",
        gain: 0.11,
        notes: `
          G4+C5+E5 - - - - - - - | G4+B4+D5 - - - - - - - |
          A4+C5+E5 - - - - - - - | A4+C5+F5 - - - - - - - |
          G4+C5+E5 - - - - - - - | G4+B4+D5 - - - - - - - |
          A4+C5+F5 - - - - - - - | G4+B4+D5 - - - - - - -`,
      },
    ],
  },
  dewdrops: {
    stepSeconds: 0.135,
    stepCount: 192,
    tracks: [
      {
        instrument: "marimba",
        gain: 0.7,
        notes: `
          D5 A5 F#5 D5 A5 F#5 E5 A5 D5 A5 F#5 A5 | B4 F#5 D5 B4 F#5 D5 E5 F#5 B4 F#5 D5 F#5 |
          G4 D5 B4 G5 D5 B4 A5 D5 G4 D5 B4 D5 | A4 E5 C#5 A5 E5 C#5 B5 E5 A4 E5 C#5 E5`,
      },
      {
        instrument: "marimba",
        gain: 1,
        notes: `
          F#6 . . A6 . . E6 . D6 . . . | D6 . . F#6 . . B5 . . . . . |
          B5 . . D6 . . G6 . F#6 . D6 . | E6 . . C#6 . . A5 . . . . . |
          A6 . A6 F#6 . . D6 . E6 . F#6 . | B6 . . F#6 . . D6 . . . . . |
          G6 . G6 D6 . . B5 . D6 . G6 . | A6 . . E6 . . C#6 . E6 . . .`,
      },
    ],
  },
  garden_waltz: {
    stepSeconds: 0.18,
    stepCount: 144,
    tracks: [
      {
        instrument: "musicBox",
        gain: 1,
        notes: `
          A6 . . G6 F6 . | C6 . F6 . A6 . | A#6 . . A6 G6 F6 | D6 . . . F6 . |
          G6 . . F6 E6 . | C6 . E6 G6 A#6 . | A6 . C7 . A6 . | F6 . . . C6 . |
          F6 G6 A6 . C7 . | A6 . . . F6 . | D7 . . C7 A#6 . | F6 . A#6 . D7 . |
          C7 . G6 . E6 . | G6 A6 A#6 . E6 . | F6 . A6 . C7 . | F7 . . . . . |
          C7 . A6 . C7 . | F6 G6 A6 . F6 . | A#6 . F6 . A#6 . | D6 E6 F6 . D6 . |
          E6 . G6 . C7 . | A#6 . G6 . E6 . | F6 . . . A5 . | C6 . F6 . G6 .`,
      },
      {
        instrument: "musicBox",
        gain: 0.42,
        notes: `
          F4 . A5+C5 . A5+C5 . | C5 . F5+A5 . F5+A5 . | A#4 . D5+F5 . D5+F5 . | F4 . D5+A#5 . D5+A#5 . |
          C5 . E5+G5 . E5+G5 . | G4 . E5+A#5 . E5+A#5 . | F4 . A5+C5 . A5+C5 . | C5 . F5+A5 . F5+A5 .`,
      },
    ],
  },
  dawn_chorus: {
    stepSeconds: 0.205,
    stepCount: 128,
    tracks: [
      {
        instrument: "flute",
        gain: 1,
        notes: `
          D5 - G5 - A5 B5 - - | D6 - - B5 A5 - - . | G5 - E5 - G5 A5 B5 - | A5 - - - - - . . |
          B5 - D6 - E6 D6 - - | G6 - - E6 D6 - B5 . | C6 - E6 - D6 C6 G5 - | A5 - - - - - . . |
          G5 A5 B5 - D6 - B5 - | G6 - - - D6 - - . | E6 - C6 - G5 - C6 - | D6 - - - - - . . |
          B5 - G5 - D6 - B5 - | A5 G5 E5 - G5 - - . | E5 - G5 - C6 - B5 - | A5 - - F#5 - - . .`,
      },
      {
        instrument: "bird",
        gain: 1.1,
        notes: `
          . . . . . . G7 G7 | . . . . . D7 . E7 | . . . . . . . . | . A7 F#7 A7 D7 . A7 A7`,
      },
      {
        instrument: "pad",
        gain: 0.13,
        notes: `
          G4+B4+D5 - - - - - - - | - - - - - - - - |
          G4+C5+E5 - - - - - - - | F#4+A4+D5 - - - - - - -`,
      },
    ],
  },
  porch_swing: {
    stepSeconds: 0.14,
    stepCount: 192,
    tracks: [
      {
        instrument: "guitar",
        gain: 1,
        notes: `
          E5 . F#5 A5 . . C#6 . B5 A5 . . | F#5 . A5 D6 . . A5 . . F#5 . . |
          E5 . A5 C#6 . E6 C#6 . B5 A5 . . | B5 . . G#5 . E5 B4 . . . . . |
          C#6 . C6 C#6 . . E6 . C#6 A5 . . | D6 . . F#6 . D6 B5 . A5 F#5 . . |
          A5 . B5 C#6 . . A5 . F#5 E5 . . | G#5 . B5 E6 . . D6 . B5 G#5 . .`,
      },
      {
        instrument: "guitar",
        gain: 0.36,
        notes: `
          A4 . . A4+C#5+E5 . C#5 E4 . . A4+C#5+E5 . . | D4 . . A4+D5+F#5 . D5 A4 . . A4+D5+F#5 . . |
          A4 . . A4+C#5+E5 . C#5 E4 . . A4+C#5+E5 . . | E4 . . G#4+B4+E5 . B4 B4 . . G#4+D5+E5 . .`,
      },
    ],
  },
  island_sun: {
    stepSeconds: 0.2,
    stepCount: 128,
    tracks: [
      {
        instrument: "steelDrum",
        gain: 1,
        notes: `
          A#5 . D6 F6 . D6 . A#5 | G5 . A#5 D#6 . D#6 D6 . | C6 . A5 F5 . A5 . C6 | D6 D6 . A#5 . . F5 . |
          F6 F6 . D6 . F6 . D6 | G6 . D#6 A#5 . G5 A#5 . | A5 C6 . F6 . D#6 . C6 | A#5 . D6 A#5 . . . .`,
      },
      {
        instrument: "steelDrum",
        gain: 0.4,
        notes: `
          A#4 D5+F5 . F4 . D5+F5 A#4 D5+F5 | G4 D#5+G5 . A#4 . D#5+G5 G4 D#5+G5 |
          F4 C5+F5 . A4 . C5+F5 F4 C5+D#5 | A#4 D5+F5 . F4 . D5+F5 A#4 D5+F5`,
      },
    ],
  },
  bell_tower: {
    stepSeconds: 0.34,
    stepCount: 78,
    tracks: [
      {
        instrument: "bell",
        gain: 1,
        notes: `
          C6 A#5 G#5 G5 F5 D#5 | A#5 C6 G5 G#5 D#5 F5 . | A#5 G5 C6 D#5 G#5 F5 | G5 A#5 D#5 C6 F5 G#5 . |
          G5 D#5 A#5 F5 C6 G#5 | D#5 G5 F5 A#5 G#5 C6 . | D#5 F5 G5 G#5 A#5 C6 | F5 D#5 G#5 G5 C6 A#5 . |
          F5 G#5 D#5 C6 G5 A#5 | G#5 F5 C6 D#5 A#5 G5 . | G#5 C6 F5 A#5 D#5 G5 | C6 G#5 A#5 F5 G5 D#5 .`,
      },
    ],
  },
  rise_and_shine: {
    stepSeconds: 0.105,
    stepCount: 256,
    tracks: [
      {
        instrument: "brass",
        gain: 1,
        notes: `
          G5 . G5 G5 C6 - . . E6 . D6 . C6 - . . | A5 . A5 A5 C6 - . . F6 - - - - - . . |
          G6 . F6 . D6 . B5 . G5 . B5 . D6 - . . | E6 - . C6 E6 - . . G6 - - - - - . . |
          E6 . E6 E6 G6 - . . E6 . C6 . G5 - . . | F6 . F6 F6 A6 - . . F6 . C6 . A5 - . . |
          B5 . D6 . G6 - . F6 D6 . B5 . D6 - . . | C6 . G5 G5 C6 . E6 . C6 - - - . . . .`,
      },
      {
        instrument: "brass",
        gain: 0.33,
        notes: `
          C4 . C5+E5 . G4 . C5+E5 . C4 . C5+E5 . G4 . C5+E5 . |
          F4 . C5+F5 . A4 . C5+F5 . F4 . C5+F5 . A4 . C5+F5 . |
          G4 . B4+F5 . D4 . B4+F5 . G4 . B4+F5 . D4 . B4+F5 . |
          C4 . C5+E5 . G4 . C5+E5 . C4 . C5+E5 . G4 . . .`,
      },
    ],
  },
};
