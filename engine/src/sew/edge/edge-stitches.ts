import { EDGE_REACH_MM, type EdgeKind } from '../../design/choices';
import { FABRIC_TRAITS, type Fabric } from '../../design/fabric';
import { patternBoundsMm } from '../../design/parts';
import type { Pattern } from '../../design/pattern';
import { areaOfRings } from '../../lib/geometry/ring-queries';
import type { Ring } from '../../lib/geometry/rings';
import { frameAround } from '../../lib/raster/rasterize';
import type { Task } from '../../lib/tasks/task';
import { sewMesh } from '../../stitches/fill/sew-fill';
import { runHoles } from '../../stitches/run';
import { sewNetwork } from '../../stitches/strokes/sew-network';
import { splitByWidth } from '../../stitches/strokes/split-by-width';
import { areaWithin, bandBetween, findSilhouette, silhouetteMarginPx, type Silhouette } from './silhouette';
import { coverPlainShape, mapBareCloth, stitchedAreaMm2, type BareCloth } from './stitched-area';

/** The silhouette is smooth, so a grid of this many pixels across places it to a fraction of a stitch. */
const GRID_PX = 380;
const FINEST_PIXEL_MM = 0.25;
/** The thinnest border stays two pixels wide. */
const COARSEST_PIXEL_MM = 0.6;

/** The radius of the tightest inward bend of each edge. A patch is cut out with scissors, so its bends are wide. */
const BAY_RADIUS_MM: Record<EdgeKind, number> = { satin: 9, patch: 9, knockdown: 7 };
/** A border that touches the design follows it closely, or cloth would show in every notch. */
const HUGGING_BAY_RADIUS_MM = 1;

/** A border laps a solid design by this much, so that no cloth shows between them. */
const BORDER_LAP_MM = 0.3;
/** It stands clear of lettering and line art, which it would otherwise swallow. */
const BORDER_CLEARANCE_MM = 1.4;
/** A border comes this near a letter's corner for the sake of being a true oval. */
const LEAST_CLEARANCE_MM = 0.6;
/** A design is solid when thread covers this share of its silhouette. */
const SOLID_SHARE = 0.92;

/** The patch's lines, from the outside of its border. The fabric is cut between the tack-down and the outside. */
const PATCH_BORDER_MM = 3.6;
const PLACEMENT_INSET_MM = 1.3;
const TACK_DOWN_INSET_MM = 2.2;
const TACK_DOWN_RUN = { stitchMm: 2 };

/** Two open layers on the bias hold loops down, and leave the towel soft. */
const KNOCKDOWN_MESH = { turnsRad: [Math.PI / 4, -Math.PI / 4], rowPitchMm: 1.2, insetMm: 0.3 };

/** Runs of holes (x0, y0, x1, y1, … in mm), with a trim after each. */
export type Runs = number[][];

export interface EdgeStyle {
  kind: EdgeKind;
  fabric: Fabric;
  /** However bold a letter is, an edge keeps clear of it. */
  isLettering: boolean;
}

export interface EdgeStitches {
  /** The steps sewn before the design. */
  before: Runs[];
  after?: Runs;
}

function bareClothAround(pattern: Pattern, growthMm: number): Task<BareCloth> {
  const bounds = patternBoundsMm(pattern);
  const areaMm2 = (bounds.maxX - bounds.minX + 4 * growthMm) * (bounds.maxY - bounds.minY + 4 * growthMm);
  const pixelMm = Math.min(COARSEST_PIXEL_MM, Math.max(FINEST_PIXEL_MM, Math.sqrt(areaMm2) / GRID_PX));
  return mapBareCloth(pattern, frameAround(bounds, pixelMm, silhouetteMarginPx(growthMm, pixelMm)));
}

function* satinBand(silhouette: Silhouette, innerMm: number, outerMm: number, fabric: Fabric): Task<Runs> {
  const runs: Runs = [];
  // The satin's own compensation takes it the rest of the way out.
  for (const rings of yield* bandBetween(silhouette, innerMm, outerMm - FABRIC_TRAITS[fabric].pullMm)) {
    for (const network of (yield* splitByWidth(rings, { fabric, source: 'lettering' })).networks) {
      runs.push(yield* sewNetwork(network, { x: network.spine[0], y: network.spine[1] }));
    }
  }
  return runs;
}

function* isSolid(bare: BareCloth, silhouette: Silhouette): Task<boolean> {
  const pieces = yield* areaWithin(silhouette, 0);
  return (yield* stitchedAreaMm2(bare)) > SOLID_SHARE * pieces.reduce((sum, rings) => sum + areaOfRings(rings), 0);
}

function* satinBorder(bare: BareCloth, growthMm: number, { fabric, isLettering }: EdgeStyle): Task<EdgeStitches> {
  const outerMm = EDGE_REACH_MM.satin;
  const close = isLettering ? undefined : yield* findSilhouette(bare, outerMm + HUGGING_BAY_RADIUS_MM);
  if (close && (yield* isSolid(bare, close))) {
    return { before: [], after: yield* satinBand(close, -BORDER_LAP_MM, outerMm, fabric) };
  }
  coverPlainShape(bare, { slackMm: BORDER_CLEARANCE_MM - LEAST_CLEARANCE_MM });
  const wide = yield* findSilhouette(bare, growthMm);
  return { before: [], after: yield* satinBand(wide, BORDER_CLEARANCE_MM, outerMm, fabric) };
}

function laps(ring: Ring, count: number): number[] {
  return [...Array.from({ length: count }, () => [...ring]).flat(), ring[0], ring[1]];
}

/** A patch is one piece of fabric. Only a single solid shape gives it an outline worth following. */
function* patchSilhouette(bare: BareCloth, growthMm: number, isLettering: boolean): Task<Silhouette> {
  const own = isLettering ? undefined : yield* findSilhouette(bare, growthMm);
  if (own && (yield* areaWithin(own, 0)).length === 1 && (yield* isSolid(bare, own))) return own;
  coverPlainShape(bare, { slackMm: EDGE_REACH_MM.patch - PATCH_BORDER_MM - LEAST_CLEARANCE_MM, orBox: true });
  return yield* findSilhouette(bare, growthMm);
}

function* patch(bare: BareCloth, growthMm: number, { fabric, isLettering }: EdgeStyle): Task<EdgeStitches> {
  const silhouette = yield* patchSilhouette(bare, growthMm, isLettering);
  const outerMm = EDGE_REACH_MM.patch;
  const placement = yield* areaWithin(silhouette, outerMm - PLACEMENT_INSET_MM);
  const tackDown = yield* areaWithin(silhouette, outerMm - TACK_DOWN_INSET_MM);
  return {
    before: [
      placement.map(([ring]) => runHoles(laps(ring, 1))),
      tackDown.map(([ring]) => runHoles(laps(ring, 2), TACK_DOWN_RUN)),
    ],
    after: yield* satinBand(silhouette, outerMm - PATCH_BORDER_MM, outerMm, fabric),
  };
}

function* knockdown(bare: BareCloth, growthMm: number): Task<EdgeStitches> {
  const silhouette = yield* findSilhouette(bare, growthMm, { keepsHoles: true });
  const runs: Runs = [];
  for (const rings of yield* areaWithin(silhouette, EDGE_REACH_MM.knockdown + KNOCKDOWN_MESH.insetMm)) {
    runs.push(...(yield* sewMesh(rings, KNOCKDOWN_MESH)));
  }
  return { before: [runs] };
}

/** An edge's stitches, found from the sewn design, so that any kind of source can have one. */
export function* edgeStitches(pattern: Pattern, style: EdgeStyle): Task<EdgeStitches> {
  const { kind } = style;
  const growthMm = EDGE_REACH_MM[kind] + BAY_RADIUS_MM[kind];
  const bare = yield* bareClothAround(pattern, growthMm);
  return yield* { satin: satinBorder, patch, knockdown }[kind](bare, growthMm, style);
}
