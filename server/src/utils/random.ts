import { uniformFloat32 } from 'pure-rand/distribution/uniformFloat32';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

export interface Random {
  /** Returns a number in [0, 1). */
  next: () => number;
  /** Returns an integer in [0, `bound`). */
  nextInteger: (bound: number) => number;
  /** `items` must not be empty. */
  pick: <T>(items: readonly T[]) => T;
}

/** A reproducible sequence for `seed`. Not for secrets. */
export function createRandom(seed: number): Random {
  const generator = xoroshiro128plus(seed);
  // The first outputs of small seeds are correlated.
  generator.jump();
  const next = (): number => uniformFloat32(generator);
  const nextInteger = (bound: number): number => Math.floor(next() * bound);
  return {
    next,
    nextInteger,
    pick: <T>(items: readonly T[]) => items[nextInteger(items.length)] as T,
  };
}
