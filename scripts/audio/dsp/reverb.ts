import { getSampleCount, type StereoBuffer } from './buffer';
import { createLowPassFilter } from './filter';

interface ReverbOptions {
  /** Time for the tail to fall by 60 dB. */
  decaySec: number;
  wetGain: number;
}

interface DelayLine {
  readSample: () => number;
  writeSample: (sample: number) => void;
}

// Unrelated delays avoid metallic resonances; a different set for each channel widens the tail.
const LEFT_DELAYS_SEC = [0.0297, 0.0371, 0.0473, 0.0599, 0.0719, 0.0893, 0.1097, 0.1319];
const RIGHT_DELAYS_SEC = [0.0311, 0.0409, 0.0503, 0.0571, 0.0761, 0.0929, 0.1051, 0.1373];
const DAMPING_CUTOFF_HZ = 4500;

function createDelayLine(delaySec: number, decaySec: number): DelayLine {
  const samples = new Float32Array(getSampleCount(delaySec));
  const feedbackGain = 10 ** ((-3 * delaySec) / decaySec);
  const applyDamping = createLowPassFilter();
  let index = 0;
  return {
    readSample: (): number => samples[index] ?? 0,
    writeSample: (sample: number): void => {
      samples[index] = applyDamping(sample, DAMPING_CUTOFF_HZ) * feedbackGain;
      index = (index + 1) % samples.length;
    },
  };
}

function applyChannelReverb(
  channel: Float32Array,
  delaysSec: readonly number[],
  { decaySec, wetGain }: ReverbOptions,
): void {
  const delayLines = delaysSec.map((delaySec: number): DelayLine =>
    createDelayLine(delaySec, decaySec),
  );
  channel.forEach((drySample: number, index: number): void => {
    let wetSample = 0;
    for (const delayLine of delayLines) {
      wetSample += delayLine.readSample() / delayLines.length;
    }
    // A Householder reflection feeds each line into all the others without adding energy.
    for (const delayLine of delayLines) {
      delayLine.writeSample(drySample + delayLine.readSample() - 2 * wetSample);
    }
    channel[index] = drySample + wetSample * wetGain;
  });
}

/** Feedback delay network reverb. Modifies `buffer` in place. */
export function applyReverb(buffer: StereoBuffer, options: ReverbOptions): void {
  const [left, right] = buffer;
  applyChannelReverb(left, LEFT_DELAYS_SEC, options);
  applyChannelReverb(right, RIGHT_DELAYS_SEC, options);
}
