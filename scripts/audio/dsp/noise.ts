import { createLowPassFilter } from './filter';
import type { RandomGenerator } from './random';

/** Returns the next sample. The cutoffs may change on every call. */
type NoiseGenerator = (lowCutoffHz: number, highCutoffHz: number) => number;

/** Band-limited noise. The high cutoff has two poles, because one leaves audible hiss. */
export function createNoiseGenerator(getRandom: RandomGenerator): NoiseGenerator {
  const getLowBand = createLowPassFilter();
  const applyFirstPole = createLowPassFilter();
  const applySecondPole = createLowPassFilter();
  return (lowCutoffHz: number, highCutoffHz: number): number => {
    const whiteNoise = getRandom(-1, 1);
    const highPassed = whiteNoise - getLowBand(whiteNoise, lowCutoffHz);
    return applySecondPole(applyFirstPole(highPassed, highCutoffHz), highCutoffHz);
  };
}
