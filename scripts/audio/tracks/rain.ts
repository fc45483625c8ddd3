import { createStereoBuffer, mixSamples, renderSamples, type StereoBuffer } from '../dsp/buffer';
import {
  createRandomEnvelope,
  type Envelope,
  getAttackReleaseLevel,
  interpolateLinear,
} from '../dsp/envelope';
import { createNoiseGenerator } from '../dsp/noise';
import { getPoissonInterval, type RandomGenerator } from '../dsp/random';
import { applyReverb } from '../dsp/reverb';

interface DropletLayer {
  dropletsPerSec: number;
  frequencyRangeHz: readonly [min: number, max: number];
  decaySec: number;
  /** Level of the surface's resonance relative to the noise of the impact. */
  resonanceGain: number;
  gain: number;
}

const DURATION_SEC = 180;
const INTENSITY_INTERVAL_SEC = 9;
const DROPLET_ATTACK_SEC = 0.001;

const DROPLET_LAYERS: readonly DropletLayer[] = [
  // Distant foliage: dense enough to merge into a texture.
  {
    dropletsPerSec: 420,
    frequencyRangeHz: [1200, 3200],
    decaySec: 0.002,
    resonanceGain: 0.15,
    gain: 0.1,
  },
  // The window pane: individually audible impacts.
  {
    dropletsPerSec: 24,
    frequencyRangeHz: [700, 1900],
    decaySec: 0.005,
    resonanceGain: 0.3,
    gain: 0.19,
  },
  // The sill: sparse, low impacts.
  {
    dropletsPerSec: 2.5,
    frequencyRangeHz: [280, 620],
    decaySec: 0.016,
    resonanceGain: 0.45,
    gain: 0.16,
  },
];

function renderNoiseBed(getRandom: RandomGenerator, getIntensity: Envelope): Float32Array {
  const getLowNoise = createNoiseGenerator(getRandom);
  const getHighNoise = createNoiseGenerator(getRandom);
  return renderSamples(DURATION_SEC, (timeSec: number): number => {
    const intensity = getIntensity(timeSec);
    const sample =
      2 * getLowNoise(90, 450) + getHighNoise(400, interpolateLinear(1900, 3000, intensity));
    return sample * interpolateLinear(0.55, 1, intensity);
  });
}

function renderDroplet(getRandom: RandomGenerator, layer: DropletLayer): Float32Array {
  const frequencyHz = getRandom(...layer.frequencyRangeHz);
  const decaySec = layer.decaySec * getRandom(0.7, 1.3);
  const releaseSec = decaySec * 8;
  const getNoise = createNoiseGenerator(getRandom);
  return renderSamples(DROPLET_ATTACK_SEC + releaseSec, (timeSec: number): number => {
    const impact = getNoise(frequencyHz / 2, frequencyHz * 1.6);
    const resonance = layer.resonanceGain * Math.sin(2 * Math.PI * frequencyHz * timeSec);
    const level = getAttackReleaseLevel(timeSec, DROPLET_ATTACK_SEC, releaseSec);
    return (impact + resonance) * level * Math.exp(-timeSec / decaySec);
  });
}

function addDroplets(
  output: StereoBuffer,
  getRandom: RandomGenerator,
  getIntensity: Envelope,
  layer: DropletLayer,
): void {
  let startSec = 0;
  while (startSec < DURATION_SEC) {
    // Squaring makes most droplets quiet and a few prominent, as in real rain.
    const gain = layer.gain * getRandom(0.3, 1) ** 2;
    mixSamples(output, renderDroplet(getRandom, layer), {
      startSec,
      gain,
      pan: getRandom(-0.8, 0.8),
    });
    const dropletsPerSec =
      layer.dropletsPerSec * interpolateLinear(0.45, 1, getIntensity(startSec));
    startSec += getPoissonInterval(getRandom, dropletsPerSec);
  }
}

export function synthesiseRain(getRandom: RandomGenerator): StereoBuffer {
  const output = createStereoBuffer(DURATION_SEC);
  const getIntensity = createRandomEnvelope(getRandom, DURATION_SEC, INTENSITY_INTERVAL_SEC);
  // Uncorrelated noise on each side gives stereo width.
  for (const pan of [-0.8, 0.8]) {
    mixSamples(output, renderNoiseBed(getRandom, getIntensity), { startSec: 0, gain: 0.05, pan });
  }
  for (const layer of DROPLET_LAYERS) {
    addDroplets(output, getRandom, getIntensity, layer);
  }
  applyReverb(output, { decaySec: 0.6, wetGain: 0.6 });
  return output;
}
