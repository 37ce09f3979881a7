const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 16_807;

/** A seeded Lehmer generator of uniform values between 0 and 1. */
export function createRandom(seed: number): () => number {
  let state = (Math.imul(seed + 1, 0x9e3779b1) >>> 1) % MODULUS || 1;
  return () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
}
