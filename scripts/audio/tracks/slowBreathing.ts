import { createStereoBuffer, mixSamples, renderSamples, type StereoBuffer } from '../dsp/buffer';
import { getAttackReleaseLevel, interpolateLinear } from '../dsp/envelope';
import { createNoiseGenerator } from '../dsp/noise';
import type { RandomGenerator } from '../dsp/random';
import { applyReverb } from '../dsp/reverb';
import { type Instrument, type Pitch, renderTone } from '../dsp/tone';

const INHALE_SEC = 4;
const EXHALE_SEC = 6;
const CYCLE_SEC = INHALE_SEC + EXHALE_SEC;

// One note a second gives the listener a count; a continuous glide would resemble a siren.
const INHALE_PITCHES: readonly Pitch[] = ['D4', 'F#4', 'A4', 'D5'];
const EXHALE_PITCHES: readonly Pitch[] = ['B4', 'A4', 'F#4', 'E4', 'D4', 'A3'];

// One chord a cycle. The count is pentatonic, so it is consonant with all of them.
const PROGRESSION: readonly (readonly Pitch[])[] = [
  ['D3', 'F#3', 'A3'],
  ['D3', 'F#3', 'A3'],
  ['G2', 'D3', 'B3'],
  ['D3', 'F#3', 'A3'],
  ['B2', 'F#3', 'B3'],
  ['G2', 'D3', 'B3'],
  ['B2', 'F#3', 'B3'],
  ['G2', 'D3', 'B3'],
  ['D3', 'F#3', 'A3'],
];
const CHORDS = [...PROGRESSION, ...PROGRESSION];

const COUNT_TONE: Instrument = {
  attackSec: 0.3,
  releaseSec: 1.6,
  partials: [
    { ratio: 1, gain: 1 },
    { ratio: 2, gain: 0.22, decaySec: 1.5 },
    { ratio: 3, gain: 0.06, decaySec: 0.8 },
  ],
};

// The upper partials keep the low chords audible on a phone speaker.
const PAD: Instrument = {
  attackSec: INHALE_SEC,
  releaseSec: EXHALE_SEC,
  partials: [
    { ratio: 1, gain: 1 },
    { ratio: 2.002, gain: 0.35 },
    { ratio: 2.998, gain: 0.16 },
    { ratio: 4.003, gain: 0.07 },
  ],
};

function getBreathLevel(timeSec: number): number {
  return getAttackReleaseLevel(timeSec % CYCLE_SEC, INHALE_SEC, EXHALE_SEC);
}

function addCycle(output: StereoBuffer, chord: readonly Pitch[], startSec: number): void {
  for (const [index, pitch] of chord.entries()) {
    const pan = interpolateLinear(-0.3, 0.3, index / (chord.length - 1));
    mixSamples(output, renderTone(PAD, pitch), { startSec, gain: 0.04, pan });
  }
  for (const [offsetSec, pitch] of [...INHALE_PITCHES, ...EXHALE_PITCHES].entries()) {
    const gain = interpolateLinear(0.05, 0.12, getBreathLevel(offsetSec + 0.9));
    mixSamples(output, renderTone(COUNT_TONE, pitch), {
      startSec: startSec + offsetSec,
      gain,
      pan: 0,
    });
  }
}

function renderBreathNoise(getRandom: RandomGenerator, durationSec: number): Float32Array {
  const getNoise = createNoiseGenerator(getRandom);
  return renderSamples(durationSec, (timeSec: number): number => {
    const level = getBreathLevel(timeSec);
    return level * getNoise(300, interpolateLinear(500, 1400, level));
  });
}

export function synthesiseSlowBreathing(getRandom: RandomGenerator): StereoBuffer {
  const durationSec = CHORDS.length * CYCLE_SEC;
  const output = createStereoBuffer(durationSec);
  for (const [cycleIndex, chord] of CHORDS.entries()) {
    addCycle(output, chord, cycleIndex * CYCLE_SEC);
  }
  for (const pan of [-0.7, 0.7]) {
    mixSamples(output, renderBreathNoise(getRandom, durationSec), { startSec: 0, gain: 0.03, pan });
  }
  applyReverb(output, { decaySec: 3, wetGain: 0.35 });
  return output;
}
