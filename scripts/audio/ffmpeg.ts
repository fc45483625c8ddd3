import { spawnSync } from 'node:child_process';
import { SAMPLE_RATE, type StereoBuffer } from './dsp/buffer';

export interface FileMeasurement {
  durationSec: number;
  loudnessLufs: number;
  truePeakDbtp: number;
}

interface EncodeOptions {
  bitrateKbps: number;
  gainDb: number;
}

const PCM_INPUT_ARGS = ['-f', 'f32le', '-ar', String(SAMPLE_RATE), '-ac', '2', '-i', 'pipe:0'];
// framelog=verbose hides the per-frame values, so the log holds only the summary.
const EBU_R128_ARGS = ['-af', 'ebur128=peak=true:framelog=verbose', '-f', 'null', '-'];

const LOUDNESS_PATTERN = /I:\s+(-?[\d.]+) LUFS/g;
const TRUE_PEAK_PATTERN = /Peak:\s+(-?[\d.]+) dBFS/g;
const DURATION_MICROSECONDS_PATTERN = /out_time_us=(\d+)/g;

/** Returns ffmpeg's log. */
function runFfmpeg(args: readonly string[], input?: Float32Array): string {
  const result = spawnSync('ffmpeg', ['-hide_banner', '-nostats', ...args], {
    input,
    encoding: 'utf8',
  });
  if (result.status !== 0) {
    throw new Error(`ffmpeg ${args.join(' ')} failed: ${result.stderr ?? result.error?.message}`);
  }
  return result.stderr;
}

/** ffmpeg may log intermediate values before the final one. */
function parseLastValue(log: string, pattern: RegExp): number {
  const value = [...log.matchAll(pattern)].at(-1)?.[1];
  if (value === undefined) {
    throw new Error(`No match for ${pattern} in the ffmpeg log:\n${log}`);
  }
  return Number(value);
}

function interleaveChannels([left, right]: StereoBuffer): Float32Array {
  const samples = new Float32Array(left.length * 2);
  for (let index = 0; index < left.length; index += 1) {
    samples[index * 2] = left[index] ?? 0;
    samples[index * 2 + 1] = right[index] ?? 0;
  }
  return samples;
}

/** Returns the EBU R128 integrated loudness in LUFS. */
export function measureBufferLoudness(buffer: StereoBuffer): number {
  const log = runFfmpeg([...PCM_INPUT_ARGS, ...EBU_R128_ARGS], interleaveChannels(buffer));
  return parseLastValue(log, LOUDNESS_PATTERN);
}

export function measureFile(filePath: string): FileMeasurement {
  const log = runFfmpeg(['-progress', 'pipe:2', '-i', filePath, ...EBU_R128_ARGS]);
  return {
    durationSec: parseLastValue(log, DURATION_MICROSECONDS_PATTERN) / 1_000_000,
    loudnessLufs: parseLastValue(log, LOUDNESS_PATTERN),
    truePeakDbtp: parseLastValue(log, TRUE_PEAK_PATTERN),
  };
}

export function encodeMp3(
  buffer: StereoBuffer,
  outputPath: string,
  { bitrateKbps, gainDb }: EncodeOptions,
): void {
  const codecArgs = ['-c:a', 'libmp3lame', '-b:a', `${bitrateKbps}k`, '-bitexact'];
  runFfmpeg(
    [...PCM_INPUT_ARGS, '-af', `volume=${gainDb.toFixed(1)}dB`, ...codecArgs, '-y', outputPath],
    interleaveChannels(buffer),
  );
}
