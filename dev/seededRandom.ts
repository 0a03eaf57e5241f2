// Parameters of the Park–Miller generator.
const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

export interface SeededRandom {
  /** Both bounds are inclusive. */
  drawInteger: (minimum: number, maximum: number) => number;
  drawItem: <Item>(items: readonly Item[]) => Item;
}

/** `seed` must be a positive integer. */
export function createSeededRandom(seed: number): SeededRandom {
  let state = (seed * MULTIPLIER) % MODULUS;

  function drawInteger(minimum: number, maximum: number): number {
    state = (state * MULTIPLIER) % MODULUS;
    return minimum + Math.floor((state / MODULUS) * (maximum - minimum + 1));
  }

  function drawItem<Item>(items: readonly Item[]): Item {
    const item = items[drawInteger(0, items.length - 1)];
    if (item === undefined) throw new Error('items must not be empty');
    return item;
  }

  return { drawInteger, drawItem };
}
