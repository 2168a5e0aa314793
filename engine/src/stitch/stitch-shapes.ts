import { transformRing } from '../geometry/rings';
import type { StitchSettings } from '../model/artwork';
import { designExtent, designSizeMm, keptBoundsMm } from '../model/design-box';
import { FABRIC_TRAITS } from '../model/fabric';
import type { Pattern } from '../model/pattern';
import type { ShapeArtwork } from '../model/shape-artwork';
import type { Task } from '../tasks/task';
import { sewFill } from './fill/sew-fill';
import { FILL_UNDERLAY } from './fill/underlay';
import { Needle } from './needle';

export function* stitchShapes(artwork: ShapeArtwork, settings: StitchSettings): Task<Pattern> {
  const { scalePct, fabric, droppedThreads } = settings;
  const scale = scalePct / 100;
  const { minX, minY, maxX, maxY } = keptBoundsMm(artwork, droppedThreads);
  const needle = new Needle(designSizeMm(designExtent(artwork, settings), scalePct));
  const kept = artwork.shapes.filter(({ threadIndex }) => !droppedThreads.includes(threadIndex));
  const options = { angleRad: Math.PI / 4, pullMm: FABRIC_TRAITS[fabric].pullMm, underlay: FILL_UNDERLAY[fabric] };
  for (const shape of kept.sort((a, b) => a.threadIndex - b.threadIndex)) {
    const rings = shape.rings.map((ring) =>
      transformRing(ring, scale, (-scale * (minX + maxX)) / 2, (-scale * (minY + maxY)) / 2),
    );
    needle.useThread(shape.threadIndex);
    for (const run of yield* sewFill(rings, options)) {
      needle.sew(run);
      needle.trim();
    }
  }
  return needle.finish(artwork.threads);
}
