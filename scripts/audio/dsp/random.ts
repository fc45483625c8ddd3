/** Returns the next uniformly distributed value between `min` and `max`. */
export type RandomGenerator = (min: number, max: number) => number;

// Park–Miller constants: the product stays below 2^53, so the sequence is exact on every platform.
const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** `seed` must be a positive integer below 2^31 - 1. */
export function createRandomGenerator(seed: number): RandomGenerator {
  let state = seed;
  return (min: number, max: number): number => {
    state = (state * MULTIPLIER) % MODULUS;
    return min + (state / MODULUS) * (max - min);
  };
}

/** Returns the seconds until the next event of a Poisson process, which has no audible rhythm. */
export function getPoissonInterval(getRandom: RandomGenerator, eventsPerSec: number): number {
  return -Math.log(getRandom(0, 1)) / eventsPerSec;
}
