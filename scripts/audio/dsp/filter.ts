import { SAMPLE_RATE } from './buffer';

type LowPassFilter = (sample: number, cutoffHz: number) => number;

/** One pole, so it never resonates while `cutoffHz` sweeps. */
export function createLowPassFilter(): LowPassFilter {
  let state = 0;
  return (sample: number, cutoffHz: number): number => {
    const coefficient = Math.tan((Math.PI * cutoffHz) / SAMPLE_RATE);
    const delta = ((sample - state) * coefficient) / (1 + coefficient);
    const output = state + delta;
    state = output + delta;
    return output;
  };
}
