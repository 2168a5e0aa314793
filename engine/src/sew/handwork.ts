import type { ShapeArtwork } from '../design/artwork';
import { designSizeMm } from '../design/design-box';
import { DEFAULT_FABRIC } from '../design/fabric';
import { CENTRED } from '../design/fit';
import type { PenMark } from '../design/part-edit';
import type { Pattern } from '../design/pattern';
import type { SewnElement } from '../design/sewn-element';
import { pointOfPlace } from '../design/source-place';
import { widenLine } from '../lib/geometry/merge-rings';
import type { Task } from '../lib/tasks/task';
import { composePattern } from './compose/compose-pattern';
import { stitchShapes } from './shapes/stitch-shapes';

function sewMark({ places, widthMm, spool }: PenMark, { frameMm, extent, settings }: SewnElement): Task<Pattern> {
  const line = places.map((place) => pointOfPlace(place, frameMm)).flatMap(({ x, y }) => [x, y]);
  const parts = widenLine(Float32Array.from(line), widthMm).map((rings) => ({ rgb: spool.rgb, rings }));
  // As lettering, a mark is always satin and stays exactly where it was drawn.
  const artwork: ShapeArtwork = { kind: 'shapes', source: 'lettering', parts, frameMm, notes: [] };
  return stitchShapes(artwork, {
    parts: parts.map(({ rgb }) => ({ rgb, isSewn: true, threadIndex: 0 })),
    threads: [spool],
    fabric: settings.fabric ?? DEFAULT_FABRIC,
    scale: 1,
    centreMm: { x: 0, y: 0 },
    size: designSizeMm(extent, settings.scalePct),
  });
}

function* withMarks(sewn: SewnElement, marks: PenMark[]): Task<SewnElement> {
  const layers = [sewn.pattern];
  for (const mark of marks) layers.push(yield* sewMark(mark, sewn));
  return { ...sewn, pattern: yield* composePattern(layers.map((pattern) => ({ pattern, position: CENTRED }))) };
}

function mirrored({ pattern, frameMm, ...sewn }: SewnElement): SewnElement {
  return {
    ...sewn,
    pattern: { ...pattern, x: pattern.x.map((x) => -x) },
    frameMm: { ...frameMm, minX: -frameMm.minX, maxX: -frameMm.maxX },
  };
}

/** Adds the pen's marks on top of an Element and within its box, and then mirrors the whole if that is asked. */
export function* withHandwork(sewn: SewnElement): Task<SewnElement> {
  const { marks, isMirrored } = sewn.settings;
  const marked = marks?.length ? yield* withMarks(sewn, marks) : sewn;
  return isMirrored ? mirrored(marked) : marked;
}
