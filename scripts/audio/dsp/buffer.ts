import { getRampLevel } from './envelope';

// The tracks have no content near 16 kHz, so a higher rate would only cost bits.
export const SAMPLE_RATE = 32_000;

export type StereoBuffer = readonly [left: Float32Array, right: Float32Array];

interface MixOptions {
  startSec: number;
  gain: number;
  /** -1 is the left channel only, 1 the right channel only. */
  pan: number;
}

export function getSampleCount(durationSec: number): number {
  return Math.round(durationSec * SAMPLE_RATE);
}

export function createStereoBuffer(durationSec: number): StereoBuffer {
  const sampleCount = getSampleCount(durationSec);
  return [new Float32Array(sampleCount), new Float32Array(sampleCount)];
}

/** Calls `getSample` in time order, so it may hold filter state. */
export function renderSamples(
  durationSec: number,
  getSample: (timeSec: number) => number,
): Float32Array {
  const samples = new Float32Array(getSampleCount(durationSec));
  for (let index = 0; index < samples.length; index += 1) {
    samples[index] = getSample(index / SAMPLE_RATE);
  }
  return samples;
}

/** Adds mono `samples` to `output` with equal-power panning, truncated at the end of `output`. */
export function mixSamples(
  output: StereoBuffer,
  samples: Float32Array,
  { startSec, gain, pan }: MixOptions,
): void {
  const [left, right] = output;
  const panAngle = ((pan + 1) * Math.PI) / 4;
  const leftGain = gain * Math.cos(panAngle);
  const rightGain = gain * Math.sin(panAngle);
  const startIndex = getSampleCount(startSec);
  const endIndex = Math.min(left.length, startIndex + samples.length);
  for (let index = startIndex; index < endIndex; index += 1) {
    const sample = samples[index - startIndex] ?? 0;
    left[index] = (left[index] ?? 0) + sample * leftGain;
    right[index] = (right[index] ?? 0) + sample * rightGain;
  }
}

/** Modifies `buffer` in place. */
export function applyFades(buffer: StereoBuffer, fadeInSec: number, fadeOutSec: number): void {
  for (const channel of buffer) {
    channel.forEach((sample: number, index: number): void => {
      const elapsedSec = index / SAMPLE_RATE;
      const remainingSec = (channel.length - 1 - index) / SAMPLE_RATE;
      channel[index] =
        sample * getRampLevel(elapsedSec / fadeInSec) * getRampLevel(remainingSec / fadeOutSec);
    });
  }
}
