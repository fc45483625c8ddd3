import type { RandomGenerator } from './random';

/** Maps a time in seconds to a level between 0 and 1. */
export type Envelope = (timeSec: number) => number;

export function interpolateLinear(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}

/** Smoothstep, clamped to 0..1. Its slope is zero at both ends, which prevents clicks. */
export function getRampLevel(progress: number): number {
  const clamped = Math.min(1, Math.max(0, progress));
  return clamped * clamped * (3 - 2 * clamped);
}

/** Rises from 0 to 1 over `attackSec`, then returns to 0 over `releaseSec`. */
export function getAttackReleaseLevel(
  timeSec: number,
  attackSec: number,
  releaseSec: number,
): number {
  return timeSec < attackSec
    ? getRampLevel(timeSec / attackSec)
    : getRampLevel(1 - (timeSec - attackSec) / releaseSec);
}

/** Moves smoothly to a new random level every `intervalSec`. */
export function createRandomEnvelope(
  getRandom: RandomGenerator,
  durationSec: number,
  intervalSec: number,
): Envelope {
  const levelCount = Math.ceil(durationSec / intervalSec) + 1;
  const levels = Array.from({ length: levelCount }, (): number => getRandom(0, 1));
  return (timeSec: number): number => {
    const position = timeSec / intervalSec;
    const index = Math.floor(position);
    return interpolateLinear(
      levels[index] ?? 0,
      levels[index + 1] ?? 0,
      getRampLevel(position - index),
    );
  };
}
