import { uniformFloat32 } from 'pure-rand/distribution/uniformFloat32';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

export type Random = ReturnType<typeof createRandom>;
export type Range = readonly [least: number, most: number];

export function createRandom(seed: number) {
  const generator = xoroshiro128plus(seed);
  // Neighbouring seeds start out alike.
  generator.jump();
  const next = () => uniformFloat32(generator);
  const between = (least: number, most: number) =>
    least + next() * (most - least);
  const whole = (least: number, most: number) =>
    Math.floor(between(least, most + 1));
  return {
    next,
    between,
    whole,
    chance: (share: number) => next() < share,
    pick: <Item>(items: readonly Item[]) =>
      items[whole(0, items.length - 1)] as Item,
    /** As likely in each power of ten as in the next. */
    spread: ([least, most]: Range) => least * (most / least) ** next(),
    seed: () => whole(0, 999_999),
  };
}
