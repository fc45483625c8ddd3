// Synthesises and checks the bundled audio. Requires ffmpeg with libmp3lame on PATH.
// Run from the repository root: npx tsx scripts/audio/generate.ts
import { mkdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { applyFades, type StereoBuffer } from './dsp/buffer';
import { createRandomGenerator, type RandomGenerator } from './dsp/random';
import { encodeMp3, measureBufferLoudness, measureFile } from './ffmpeg';
import { findLimitViolations, getTotalSize, type TrackReport } from './limits';
import { synthesiseBells } from './tracks/bells';
import { synthesiseRain } from './tracks/rain';
import { synthesiseSlowBreathing } from './tracks/slowBreathing';
import { synthesiseWaves } from './tracks/waves';

interface Track {
  fileName: string;
  bitrateKbps: number;
  synthesiseAudio: (getRandom: RandomGenerator) => StereoBuffer;
}

const OUTPUT_DIRECTORY = 'src/assets/audio';
const SEED = 667_305;
const TARGET_LOUDNESS_LUFS = -20;
const FADE_IN_SEC = 2.5;
const FADE_OUT_SEC = 6;

// Noise needs a higher bitrate than tones to encode without artefacts.
const TRACKS: readonly Track[] = [
  { fileName: 'slow_breathing.mp3', bitrateKbps: 64, synthesiseAudio: synthesiseSlowBreathing },
  { fileName: 'rain.mp3', bitrateKbps: 112, synthesiseAudio: synthesiseRain },
  { fileName: 'waves.mp3', bitrateKbps: 96, synthesiseAudio: synthesiseWaves },
  { fileName: 'bells.mp3', bitrateKbps: 64, synthesiseAudio: synthesiseBells },
];

function generateTrack({ fileName, bitrateKbps, synthesiseAudio }: Track): TrackReport {
  // Each track has its own generator, so editing one leaves the others byte-identical.
  const buffer = synthesiseAudio(createRandomGenerator(SEED));
  applyFades(buffer, FADE_IN_SEC, FADE_OUT_SEC);

  const outputPath = path.join(OUTPUT_DIRECTORY, fileName);
  const gainDb = TARGET_LOUDNESS_LUFS - measureBufferLoudness(buffer);
  encodeMp3(buffer, outputPath, { bitrateKbps, gainDb });
  return { fileName, ...measureFile(outputPath), sizeBytes: statSync(outputPath).size };
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
const reports = TRACKS.map(generateTrack);
console.table(reports);
console.log(`Total size: ${getTotalSize(reports)} bytes`);

const violations = findLimitViolations(reports);
if (violations.length > 0) {
  console.error(violations.join('\n'));
  process.exitCode = 1;
}
