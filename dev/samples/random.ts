import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import { getCyclicItem } from '../../src/domain/collections';

export interface Random {
  /** Both bounds are inclusive. */
  pickInteger(minimum: number, maximum: number): number;
  pickItem<T>(items: readonly T[]): T;
  createId(): string;
}

export function createRandom(seed: number): Random {
  const generator = xoroshiro128plus(seed);
  const pickInteger = (minimum: number, maximum: number): number =>
    uniformInt(generator, minimum, maximum);
  return {
    pickInteger,
    pickItem: items => getCyclicItem(items, pickInteger(0, items.length - 1)),
    createId: () =>
      'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () => pickInteger(0, 15).toString(16)),
  };
}
