const MULTIPLIER = 48_271;
const MODULUS = 2_147_483_647;

/** Returns a deterministic `Math.random` substitute (MINSTD). `seed` is a positive integer. */
export const createRandom = seed => {
  let state = seed;
  return () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
};
