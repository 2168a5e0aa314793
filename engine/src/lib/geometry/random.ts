/** A repeatable stream of numbers from 0 up to 1 (the Lehmer generator, which stays exact in doubles). */
export function seededRandom(seed: number): () => number {
  const MODULUS = 2147483647;
  let state = (Math.abs(Math.trunc(seed)) * 7919 + 104729) % MODULUS || 1;
  return () => {
    state = (state * 48271) % MODULUS;
    return state / MODULUS;
  };
}
