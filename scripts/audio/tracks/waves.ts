import { createStereoBuffer, mixSamples, renderSamples, type StereoBuffer } from '../dsp/buffer';
import { createRandomEnvelope, getAttackReleaseLevel, interpolateLinear } from '../dsp/envelope';
import { createNoiseGenerator } from '../dsp/noise';
import type { RandomGenerator } from '../dsp/random';

interface Wave {
  startSec: number;
  attackSec: number;
  releaseSec: number;
  /** Between 0 and 1. Scales both level and brightness. */
  intensity: number;
  pan: number;
}

const DURATION_SEC = 180;

/** Continuous low noise, so that the gaps between waves are never silent. */
function renderDistantSurf(getRandom: RandomGenerator): Float32Array {
  const getNoise = createNoiseGenerator(getRandom);
  const getLevel = createRandomEnvelope(getRandom, DURATION_SEC, 4);
  return renderSamples(DURATION_SEC, (timeSec: number): number => {
    const level = getLevel(timeSec);
    return getNoise(60, interpolateLinear(450, 700, level)) * interpolateLinear(0.75, 1, level);
  });
}

/** The approach and break: noise that brightens as it gets louder. */
function renderBreaker(getRandom: RandomGenerator, wave: Wave): Float32Array {
  const durationSec = wave.attackSec + wave.releaseSec;
  const getLowNoise = createNoiseGenerator(getRandom);
  const getMidNoise = createNoiseGenerator(getRandom);
  const getTurbulence = createRandomEnvelope(getRandom, durationSec, 0.19);
  return renderSamples(durationSec, (timeSec: number): number => {
    const level = getAttackReleaseLevel(timeSec, wave.attackSec, wave.releaseSec);
    const cutoffHz = interpolateLinear(300, 1600 * wave.intensity, level ** 3);
    const turbulence = interpolateLinear(0.75, 1, getTurbulence(timeSec));
    return level * (1.6 * getLowNoise(50, 260) + turbulence * getMidNoise(160, cutoffHz));
  });
}

/** The receding foam: higher noise with fast amplitude modulation for the bubbles. */
function renderWash(getRandom: RandomGenerator, wave: Wave): Float32Array {
  const attackSec = 1.8;
  const releaseSec = wave.releaseSec * 1.6;
  const durationSec = attackSec + releaseSec;
  const getNoise = createNoiseGenerator(getRandom);
  const getBubbleLevel = createRandomEnvelope(getRandom, durationSec, 0.006);
  const getTurbulence = createRandomEnvelope(getRandom, durationSec, 0.45);
  return renderSamples(durationSec, (timeSec: number): number => {
    const progress = timeSec / durationSec;
    const noise = getNoise(
      interpolateLinear(500, 1800, progress),
      interpolateLinear(2400, 3800, progress),
    );
    const bubbleLevel = interpolateLinear(1, 2 * getBubbleLevel(timeSec) ** 3, progress);
    const turbulence = interpolateLinear(0.7, 1, getTurbulence(timeSec));
    return noise * bubbleLevel * turbulence * getAttackReleaseLevel(timeSec, attackSec, releaseSec);
  });
}

function addWave(output: StereoBuffer, getRandom: RandomGenerator, wave: Wave): void {
  const { startSec, attackSec, intensity, pan } = wave;
  mixSamples(output, renderBreaker(getRandom, wave), { startSec, gain: 0.2 * intensity, pan });
  mixSamples(output, renderWash(getRandom, wave), {
    startSec: startSec + attackSec * 0.8,
    gain: 0.11 * intensity,
    pan,
  });
}

export function synthesiseWaves(getRandom: RandomGenerator): StereoBuffer {
  const output = createStereoBuffer(DURATION_SEC);
  for (const pan of [-0.8, 0.8]) {
    mixSamples(output, renderDistantSurf(getRandom), { startSec: 0, gain: 0.11, pan });
  }
  for (let startSec = 1; startSec < DURATION_SEC; startSec += getRandom(8, 12.5)) {
    const wave: Wave = {
      startSec,
      attackSec: getRandom(2.8, 4.2),
      releaseSec: getRandom(3.8, 5.4),
      intensity: getRandom(0.6, 1),
      pan: getRandom(0, 1) < 0.5 ? -0.6 : 0.6,
    };
    addWave(output, getRandom, wave);
    // A delayed copy on the opposite side makes the break travel along the shore.
    addWave(output, getRandom, { ...wave, startSec: startSec + getRandom(0.3, 1), pan: -wave.pan });
  }
  return output;
}
