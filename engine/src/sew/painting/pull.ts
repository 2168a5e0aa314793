/** A stitch shorter than this pulls less hard, in proportion. */
const FULL_PULL_MM = 1;

/**
 * Where the needle must go for a run to lie on `laid` once the thread has drawn the cloth in. Each stitch pulls its
 * holes along itself, so a hole moves the whole `pullMm` where the path turns back, and not at all on a straight.
 */
export function allowForPull(laid: number[], pullMm: number): number[] {
  const holes = laid.slice();
  for (let i = 0; i < laid.length - 2; i += 2) {
    const dx = laid[i + 2] - laid[i];
    const dy = laid[i + 3] - laid[i + 1];
    const lengthMm = Math.sqrt(dx * dx + dy * dy);
    const share = pullMm / 2 / (lengthMm > FULL_PULL_MM ? lengthMm : FULL_PULL_MM);
    holes[i] -= share * dx;
    holes[i + 1] -= share * dy;
    holes[i + 2] += share * dx;
    holes[i + 3] += share * dy;
  }
  return holes;
}
