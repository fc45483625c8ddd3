import type { KeyValueStorage } from '../src/services/storage';
import { PagedStorage } from '../src/store/persistence/pagedStorage';
import { HEAD_KEY, type Slices } from '../src/store/persistence/storageFormat';
import { INITIAL_STATE } from '../src/store/rootReducer';
import { createSample, SAMPLE_SIZES } from './samples/createSample';

declare global {
  interface Window {
    /** Shaped like the export file, and stored without validation. */
    devSeed?: Slices;
  }
}

// In localStorage, so that it survives Delete all and the seed does not return on reload.
const SEEDED_KEY = 'periwinkle-seeded';
const SAMPLE_SEED = 7;

export async function seedEmptyStorage(
  storage: KeyValueStorage,
  sampleName: string | null,
): Promise<void> {
  const sampleSize = SAMPLE_SIZES[sampleName ?? ''];
  const { devSeed } = window;
  if ((!sampleSize && !devSeed) || localStorage.getItem(SEEDED_KEY) !== null) {
    return;
  }
  if ((await storage.getItem(HEAD_KEY)) === null) {
    const seed = sampleSize ? createSample(sampleSize, SAMPLE_SEED, new Date()) : { ...devSeed };
    const slices = Object.entries(seed).filter(([name]) => name in INITIAL_STATE);
    await new PagedStorage(storage).saveSlices(Object.fromEntries(slices));
  }
  localStorage.setItem(SEEDED_KEY, 'true');
}
