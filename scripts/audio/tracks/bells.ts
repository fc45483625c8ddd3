import { createStereoBuffer, mixSamples, type StereoBuffer } from '../dsp/buffer';
import { interpolateLinear } from '../dsp/envelope';
import type { RandomGenerator } from '../dsp/random';
import { applyReverb } from '../dsp/reverb';
import { type Instrument, renderTone } from '../dsp/tone';
import { type Bar, BEATS_PER_BAR, SCORE } from './bellsScore';

const BAR_SEC = 5.375;
const BEAT_SEC = BAR_SEC / BEATS_PER_BAR;
const TAIL_SEC = 4;

// The detuned fundamental beats slowly; the short inharmonic partial is the strike.
const BELL: Instrument = {
  attackSec: 0.014,
  releaseSec: 9,
  partials: [
    { ratio: 1, gain: 1, decaySec: 1.9 },
    { ratio: 1.0025, gain: 0.22, decaySec: 2.2 },
    { ratio: 2, gain: 0.2, decaySec: 1 },
    { ratio: 3.01, gain: 0.07, decaySec: 0.55 },
    { ratio: 4.17, gain: 0.035, decaySec: 0.22 },
  ],
};

const KEYS: Instrument = {
  attackSec: 0.025,
  releaseSec: 7,
  partials: [
    { ratio: 1, gain: 1, decaySec: 2.2 },
    { ratio: 2, gain: 0.35, decaySec: 1.4 },
    { ratio: 3, gain: 0.12, decaySec: 0.8 },
    { ratio: 4, gain: 0.05, decaySec: 0.5 },
  ],
};

// Longer than a bar, so that consecutive chords crossfade.
const PAD: Instrument = {
  attackSec: BAR_SEC * 0.55,
  releaseSec: BAR_SEC * 0.8,
  partials: [
    { ratio: 1, gain: 0.6 },
    { ratio: 1.997, gain: 0.35 },
    { ratio: 2.003, gain: 0.2 },
    { ratio: 3, gain: 0.06 },
  ],
};

function addAccompaniment(
  output: StereoBuffer,
  getRandom: RandomGenerator,
  { chord }: Bar,
  startSec: number,
): void {
  for (const [beatIndex, pitch] of chord.entries()) {
    const pan = interpolateLinear(-0.3, 0.3, beatIndex / (chord.length - 1));
    mixSamples(output, renderTone(PAD, pitch), { startSec, gain: 0.014, pan: -pan });
    mixSamples(output, renderTone(KEYS, pitch), {
      startSec: startSec + beatIndex * BEAT_SEC,
      gain: getRandom(0.042, 0.054),
      pan,
    });
  }
}

function addMelody(
  output: StereoBuffer,
  getRandom: RandomGenerator,
  { melody }: Bar,
  startSec: number,
): void {
  for (const [beatIndex, pitch] of melody.entries()) {
    if (pitch !== null) {
      // Jitter in timing and gain keeps the performance from sounding quantised.
      mixSamples(output, renderTone(BELL, pitch), {
        startSec: startSec + beatIndex * BEAT_SEC + getRandom(0.01, 0.05),
        gain: getRandom(0.055, 0.072),
        pan: getRandom(-0.35, 0.35),
      });
    }
  }
}

export function synthesiseBells(getRandom: RandomGenerator): StereoBuffer {
  const output = createStereoBuffer(SCORE.length * BAR_SEC + TAIL_SEC);
  for (const [barIndex, bar] of SCORE.entries()) {
    addAccompaniment(output, getRandom, bar, barIndex * BAR_SEC);
    addMelody(output, getRandom, bar, barIndex * BAR_SEC);
  }
  applyReverb(output, { decaySec: 5, wetGain: 0.6 });
  return output;
}
