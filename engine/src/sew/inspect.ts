import type { Artwork } from '../design/artwork';
import type { LeftOutReason } from '../design/choices';
import type { EditTarget, PartChoice } from '../design/part-edit';
import type { Part } from '../design/parts';
import { colourBlocks, Command, UNITS_PER_MM, type Pattern } from '../design/pattern';
import { aimedAt, resolveEdits } from '../design/resolve-edits';
import { spoolKey } from '../design/same-spool';
import type { SewnElement } from '../design/sewn-element';
import { placeOfPoint, pointOfPlace } from '../design/source-place';
import type { Thread } from '../design/thread';
import { distanceToBounds } from '../lib/geometry/bounds';
import type { Point } from '../lib/geometry/point';
import type { Ring } from '../lib/geometry/rings';
import { distanceToPath, scaledPoint } from '../lib/geometry/vectors';
import { mapInTurns, type Task } from '../lib/tasks/task';
import { matchParts } from './match-parts';

export interface InspectRequest {
  artwork: Artwork;
  sewn: SewnElement;
}

/** A Part as the screen shows it, in millimetres from the pattern's origin. */
export interface ShownPart {
  /** Aims at this Part, and with a wider `reach` at more. */
  target: EditTarget;
  /** How widely a choice can be applied, the usual way first. */
  reaches: EditTarget['reach'][];
  choice: PartChoice & { isSewn: boolean; spool: Thread };
  leftOut?: LeftOutReason;
  /** Only an area has an outline, and can be given a stitch type and a direction. */
  outlineMm?: Ring[];
  /** Round a piece of a file, which has no outline. */
  boxMm?: Ring[];
  heartMm: Point;
}

const REACHES: Record<Artwork['kind'], ShownPart['reaches']> = {
  shapes: ['part', 'colour'],
  painting: ['colour'],
  imported: ['piece', 'part', 'colour'],
};

/** Each list has an entry for each Part. */
interface Survey {
  parts: Part[];
  isSewn: boolean[];
  spools: Thread[];
  show: (index: number) => ShownPart;
}

function* survey({ artwork, sewn }: InspectRequest): Task<Survey> {
  const { parts, spools: matched } = yield* matchParts(artwork, sewn.settings);
  const { choices } = resolveEdits(parts, sewn.settings.edits, artwork.frameMm);
  const spools = choices.map(({ spool }, index) => spool ?? matched[index]);
  const asSewn = (point: Point): Point => pointOfPlace(placeOfPoint(point, artwork.frameMm), sewn.frameMm);
  const [origin, unit] = [asSewn({ x: 0, y: 0 }), asSewn({ x: 1, y: 1 })];
  const ringAsSewn = (ring: Ring): Ring =>
    ring.map((value, i) => (i % 2 ? origin.y + value * (unit.y - origin.y) : origin.x + value * (unit.x - origin.x)));
  const show = (index: number): ShownPart => {
    const { rgb, leftOut, block, boundsMm, heartMm } = parts[index];
    const { minX, minY, maxX, maxY } = boundsMm;
    const heart = heartMm();
    const reaches = REACHES[artwork.kind];
    return {
      target: { place: placeOfPoint(heart, artwork.frameMm), rgb, reach: reaches[0] },
      reaches,
      choice: { ...choices[index], spool: spools[index] },
      leftOut,
      outlineMm: artwork.kind === 'shapes' ? artwork.parts[index].rings.map(ringAsSewn) : undefined,
      boxMm:
        block === undefined ? undefined : [ringAsSewn(Float32Array.of(minX, minY, maxX, minY, maxX, maxY, minX, maxY))],
      heartMm: asSewn(heart),
    };
  };
  return { parts, isSewn: choices.map(({ isSewn }) => isSewn), spools, show };
}

/** The Part that a target was made for, with the choices that now hold for it. */
export function* describePart({
  target,
  ...request
}: InspectRequest & { target: EditTarget }): Task<ShownPart | undefined> {
  const { parts, show } = yield* survey(request);
  const [part] = aimedAt({ ...target, reach: REACHES[request.artwork.kind][0] }, parts, request.artwork.frameMm);
  return part && show(parts.indexOf(part));
}

/** The Parts that the engine or the user left out. */
export function* unsewnParts(request: InspectRequest): Task<ShownPart[]> {
  const { isSewn, show } = yield* survey(request);
  return yield* mapInTurns(
    [...isSewn.keys()].filter((index) => !isSewn[index]),
    show,
  );
}

/** Thread is about this wide, so the last stitch that passes this near a point is the one seen there. */
const THREAD_REACH_MM = 0.25;

function threadSeenAt(pattern: Pattern, pointMm: Point, reachMm: number): Thread | undefined {
  const { x, y, commands } = pattern;
  const point = scaledPoint(pointMm, UNITS_PER_MM);
  let seen: Thread | undefined;
  let leastMm = reachMm;
  for (const { thread, start, end } of colourBlocks(pattern)) {
    for (let i = start; i < end; i++) {
      if (commands[i] !== Command.Stitch) continue;
      const stitch = [
        { x: x[i - 1], y: y[i - 1] },
        { x: x[i], y: y[i] },
      ];
      const gapMm = distanceToPath(point, stitch, 0, 1) / UNITS_PER_MM;
      if (gapMm <= Math.max(leastMm, THREAD_REACH_MM)) [seen, leastMm] = [thread, gapMm];
    }
  }
  return seen;
}

/** The Part under a finger that reaches `reachMm` around `pointMm`: the nearest, and of those the one that is seen. */
export function* pickPart(request: InspectRequest & { pointMm: Point; reachMm: number }): Task<EditTarget | undefined> {
  const { artwork, sewn, pointMm, reachMm } = request;
  const { parts, isSewn, spools, show } = yield* survey(request);
  const inArtwork = (point: Point): Point => pointOfPlace(placeOfPoint(point, sewn.frameMm), artwork.frameMm);
  const point = inArtwork(pointMm);
  const reach = inArtwork({ ...pointMm, y: pointMm.y + reachMm }).y - point.y;
  // Areas do not overlap, but layers and blocks do.
  const seen = artwork.kind === 'shapes' ? undefined : threadSeenAt(sewn.pattern, pointMm, reachMm);
  const gaps = yield* mapInTurns([...parts.keys()], (index) => {
    const { boundsMm, distanceMm } = parts[index];
    const isSeen = seen ? isSewn[index] && spoolKey(spools[index]) === spoolKey(seen) : distanceMm !== undefined;
    return isSeen && distanceToBounds(boundsMm, point) <= reach ? (distanceMm?.(point) ?? 0) : Infinity;
  });
  const least = gaps.reduce((best, gap) => Math.min(best, gap), Infinity);
  if (least === Infinity || (!seen && least > reach)) return undefined;
  return show(gaps.lastIndexOf(least)).target;
}
