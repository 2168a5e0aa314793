import { EDGE_REACH_MM, MIN_SIZE_MM, type EdgeKind } from '@embroidery/engine/design';
import { InputError } from '@embroidery/engine/lib';

/** `--size` is that of the finished stitches, so the picture gets what its edge leaves. */
export function sizeInsideEdgeMm({ size, edge }: { size: number; edge?: EdgeKind }): number {
  const edgesMm = edge ? 2 * EDGE_REACH_MM[edge] : 0;
  if (size - edgesMm >= MIN_SIZE_MM) return size - edgesMm;
  throw new InputError(`With a ${edge} edge, --size must be at least ${MIN_SIZE_MM + edgesMm}.`);
}
