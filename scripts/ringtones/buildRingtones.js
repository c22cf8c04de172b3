// Synthesizes every score as a 16-bit PCM WAV file.
const { writeFileSync } = require("node:fs");
const { WaveFile } = require("wavefile");

const { renderScore, SAMPLE_RATE } = require("./renderScore");
const scores = require("./scores");

for (const [ringtoneId, score] of Object.entries(scores)) {
  const waveFile = new WaveFile();
  const samples = renderScore(score).map((sample) =>
    Math.round(sample * 32767),
  );
  waveFile.fromScratch(1, SAMPLE_RATE, "16", samples);
  writeFileSync(`src/assets/ringtones/${ringtoneId}.wav`, waveFile.toBuffer());
}
