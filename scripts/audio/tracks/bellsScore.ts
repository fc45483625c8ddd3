import type { Pitch } from '../dsp/tone';

export const BEATS_PER_BAR = 6;

export interface Bar {
  /** Ascending from the bass note; arpeggiated one pitch a beat. */
  chord: readonly Pitch[];
  /** One entry a beat. `null` lets the previous note ring. */
  melody: readonly (Pitch | null)[];
}

const D_MAJOR: readonly Pitch[] = ['D3', 'A3', 'D4', 'F#4'];
const D_FIRST_INVERSION: readonly Pitch[] = ['F#3', 'A3', 'D4', 'A4'];
const E_MINOR_7: readonly Pitch[] = ['E3', 'B3', 'D4', 'G4'];
const F_SHARP_MINOR_7: readonly Pitch[] = ['F#3', 'C#4', 'E4', 'A4'];
const G_MAJOR_7: readonly Pitch[] = ['G2', 'D3', 'B3', 'F#4'];
const A_MAJOR: readonly Pitch[] = ['A2', 'E3', 'C#4', 'E4'];
const A_SUSPENDED: readonly Pitch[] = ['A2', 'E3', 'D4', 'E4'];
const B_MINOR: readonly Pitch[] = ['B2', 'F#3', 'D4', 'F#4'];

const THEME: readonly Bar[] = [
  { chord: D_MAJOR, melody: [null, null, 'A4', 'F#5', null, 'E5'] },
  { chord: G_MAJOR_7, melody: ['D5', null, null, 'B4', null, null] },
  { chord: B_MINOR, melody: [null, null, 'B4', 'F#5', null, 'A5'] },
  { chord: A_SUSPENDED, melody: ['E5', null, null, null, null, null] },
];

const HALF_CADENCE: readonly Bar[] = [
  { chord: D_FIRST_INVERSION, melody: [null, null, 'D5', 'A5', null, 'F#5'] },
  { chord: G_MAJOR_7, melody: ['E5', null, 'D5', 'B4', null, null] },
  { chord: E_MINOR_7, melody: [null, null, 'B4', 'E5', null, 'D5'] },
  { chord: A_SUSPENDED, melody: ['B4', null, null, 'A4', null, null] },
];

const FULL_CADENCE: readonly Bar[] = [
  { chord: G_MAJOR_7, melody: [null, null, 'D5', 'B5', null, 'A5'] },
  { chord: D_FIRST_INVERSION, melody: ['F#5', null, null, 'D5', null, 'B4'] },
  { chord: A_SUSPENDED, melody: ['A4', null, null, 'F#5', null, 'E5'] },
  { chord: D_MAJOR, melody: ['D5', null, null, null, null, null] },
];

const MIDDLE_EIGHT: readonly Bar[] = [
  { chord: G_MAJOR_7, melody: ['B4', null, 'D5', 'A5', null, 'F#5'] },
  { chord: A_MAJOR, melody: ['E5', null, null, null, 'A4', null] },
  { chord: F_SHARP_MINOR_7, melody: ['C#5', null, 'E5', 'A5', null, 'E5'] },
  { chord: B_MINOR, melody: ['F#5', null, null, null, 'D5', null] },
  { chord: E_MINOR_7, melody: ['B4', null, 'E5', 'G5', null, 'B5'] },
  { chord: D_FIRST_INVERSION, melody: ['A5', null, null, 'F#5', null, null] },
  { chord: G_MAJOR_7, melody: ['E5', null, 'D5', 'B4', null, 'D5'] },
  { chord: A_SUSPENDED, melody: ['E5', null, null, null, null, null] },
];

/** 32 bars in D major, in AABA form. */
export const SCORE: readonly Bar[] = [
  ...THEME,
  ...HALF_CADENCE,
  ...THEME,
  ...FULL_CADENCE,
  ...MIDDLE_EIGHT,
  ...THEME,
  ...FULL_CADENCE,
];
