import type { Artwork } from '../design/artwork';
import { designSizeMm, outlineSizeMm } from '../design/design-box';
import { DEFAULT_FABRIC, FABRIC_TRAITS } from '../design/fabric';
import { smallLetterWarning } from '../design/letter-size';
import type { Note } from '../design/note';
import { boundsOfParts } from '../design/parts';
import type { Pattern } from '../design/pattern';
import { resolveEdits } from '../design/resolve-edits';
import { spoolIndices } from '../design/same-spool';
import type { SewnElement, SewSettings } from '../design/sewn-element';
import { centreOf, transformBounds } from '../lib/geometry/bounds';
import { rememberEach } from '../lib/tasks/remember';
import { portion, type Task } from '../lib/tasks/task';
import { asListedToday } from '../spools/charts';
import { addEdge } from './edge/add-edge';
import { resizeImport } from './imported/resize-import';
import { matchParts } from './match-parts';
import { withBareCloth } from './painting/bare-cloth';
import { stitchPainting } from './painting/stitch-painting';
import type { SewOrder } from './sewing';
import { stitchShapes } from './shapes/stitch-shapes';
import { threadRows, withoutIdleRows } from './thread-rows';

const MATCHING_SHARE = 0.1;
const PARTS_SHARE = 0.85;

function stitch(artwork: Artwork, order: SewOrder): Task<Pattern> {
  switch (artwork.kind) {
    case 'imported':
      return resizeImport(artwork, order);
    case 'shapes':
      return stitchShapes(artwork, order);
    case 'painting':
      return stitchPainting(artwork, order);
  }
}

function sewingNotes(artwork: Artwork, { scale, fabric }: SewOrder): Note[] {
  if (artwork.kind !== 'shapes' || !artwork.capHeightMm) return [];
  const message = smallLetterWarning(artwork.capHeightMm * scale, fabric, artwork.letterWidths);
  return message ? [{ message }] : [];
}

function* sewParts(artwork: Artwork, settings: SewSettings): Task<SewnElement> {
  const { scalePct, edits, fabric = DEFAULT_FABRIC } = settings;
  const { frameMm, finishedSideMm } = artwork;
  const matched = yield* portion(0, MATCHING_SHARE, matchParts(artwork, settings));
  const { parts, spools } = matched;
  const { choices, unapplied } = resolveEdits(parts, edits, frameMm);
  for (const choice of choices) choice.spool &&= asListedToday(choice.spool);
  yield;
  const { threads, indices } = spoolIndices(choices.map(({ spool }, index) => spool ?? spools[index]));

  const layers = choices.map(({ isSewn, isCloth }, index) => ({ rgb: parts[index].rgb, isBare: !isSewn && !!isCloth }));
  const remainder = artwork.kind === 'painting' ? yield* withBareCloth(artwork, layers) : undefined;
  const kept = remainder?.boundsMm ?? boundsOfParts(parts.filter((_, index) => choices[index].isSewn));
  const forFabric = finishedSideMm ? outlineSizeMm(finishedSideMm, fabric) / outlineSizeMm(finishedSideMm) : 1;
  const extent = {
    widthMm: forFabric * (kept.maxX - kept.minX),
    heightMm: forFabric * (kept.maxY - kept.minY),
    marginMm: artwork.kind === 'imported' ? 0 : FABRIC_TRAITS[fabric].pullMm,
  };
  const order: SewOrder = {
    parts: choices.map(({ spool, ...choice }, index) => ({
      ...choice,
      threadIndex: indices[index],
      rgb: parts[index].rgb,
    })),
    threads,
    fabric,
    scale: (forFabric * scalePct) / 100,
    centreMm: centreOf(kept),
    size: designSizeMm(extent, scalePct),
  };
  const pattern = yield* portion(MATCHING_SHARE, 1, stitch(remainder?.painting ?? artwork, order));
  return {
    settings,
    pattern,
    extent,
    frameMm: transformBounds(frameMm, order.centreMm, order.scale),
    rows: withoutIdleRows(threadRows(matched, choices, frameMm), pattern),
    unapplied,
    notes: [...artwork.notes, ...sewingNotes(artwork, order)],
  };
}

const lastSewing = rememberEach<SewnElement>();

/** Matches spools, applies the user's edits and makes the stitches, for a scale and a fabric. Then adds the edge. */
export function* sewElement(artwork: Artwork, settings: SewSettings): Task<SewnElement> {
  const { edge, ...own } = settings;
  const sewing = lastSewing(artwork, own, () => sewParts(artwork, own));
  if (!edge) return yield* sewing;
  const sewn = yield* portion(0, PARTS_SHARE, sewing);
  const isLettering = artwork.kind === 'shapes' && artwork.source === 'lettering';
  return { ...(yield* portion(PARTS_SHARE, 1, addEdge(sewn, edge, isLettering))), settings };
}
