import { renderSamples } from './buffer';
import { getAttackReleaseLevel } from './envelope';

/** Scientific pitch notation, such as `F#4`. */
export type Pitch = `${'A' | 'B' | 'C' | 'D' | 'E' | 'F' | 'G'}${'' | '#'}${2 | 3 | 4 | 5 | 6}`;

interface TonePartial {
  /** Multiple of the fundamental frequency. */
  ratio: number;
  gain: number;
  /** Time constant of the exponential decay. Omit it for a sustained partial. */
  decaySec?: number;
}

export interface Instrument {
  attackSec: number;
  releaseSec: number;
  partials: readonly TonePartial[];
}

const PITCH_CLASSES = ['C', 'C#', 'D', 'D#', 'E', 'F', 'F#', 'G', 'G#', 'A', 'A#', 'B'];
const A4_FREQUENCY_HZ = 440;

function getFrequency(pitch: Pitch): number {
  const semitoneOffset = PITCH_CLASSES.indexOf(pitch.slice(0, -1)) - PITCH_CLASSES.indexOf('A');
  const octaveOffset = Number(pitch.slice(-1)) - 4;
  return A4_FREQUENCY_HZ * 2 ** (octaveOffset + semitoneOffset / 12);
}

/** Renders one note by additive synthesis. */
export function renderTone(
  { attackSec, releaseSec, partials }: Instrument,
  pitch: Pitch,
): Float32Array {
  const angularFrequency = 2 * Math.PI * getFrequency(pitch);
  return renderSamples(attackSec + releaseSec, (timeSec: number): number => {
    let sum = 0;
    for (const { ratio, gain, decaySec = Infinity } of partials) {
      sum += gain * Math.exp(-timeSec / decaySec) * Math.sin(angularFrequency * ratio * timeSec);
    }
    return sum * getAttackReleaseLevel(timeSec, attackSec, releaseSec);
  });
}
