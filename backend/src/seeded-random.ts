/** Numbers from 0 up to 1 that repeat for the same seed. For invented data, never for secrets. */
export function seededRandom(seed: number): () => number {
  let state = seed;
  return () => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return (Math.imul(state ^ (state >>> 15), 2_246_822_507) >>> 0) / 2 ** 32;
  };
}

/** A number from 0 up to 1 that depends only on the given whole numbers, in whatever order it is asked for. */
export function noiseAt(...keys: number[]): number {
  return keys.reduce((noise, key) => seededRandom((noise * 2 ** 32) ^ key)(), 0);
}
