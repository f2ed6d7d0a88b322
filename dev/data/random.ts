const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

export type Random = ReturnType<typeof createRandom>;

/** The Park-Miller generator: the same `seed` gives the same sequence. */
export function createRandom(seed: number) {
  let state = (Math.abs(seed) % (MODULUS - 1)) + 1;

  /** An integer from 0 up to, but not including, `limit`. */
  function pickInteger(limit: number): number {
    state = (state * MULTIPLIER) % MODULUS;
    return state % limit;
  }

  function pickItem<Item>(items: readonly Item[]): Item {
    const item = items[pickInteger(items.length)];
    if (item === undefined) throw new RangeError("items must not be empty");
    return item;
  }

  return { pickInteger, pickItem };
}
