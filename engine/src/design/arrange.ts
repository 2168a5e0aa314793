import { EDGE_REACH_MM } from './choices';
import type { HoopField, Pose } from './design';
import { designSizeMm } from './design-box';
import { MAX_SCALE_PCT, MIN_SCALE_PCT } from './digitize-limits';
import type { Edge } from './edge';
import { fitsHoop } from './fit';
import type { DesignExtent } from './sewn-element';
import { normalAngleDeg, turnOf } from './turn';

/** An Element as the hoop sees it. */
export interface Box {
  extent: DesignExtent;
  pose: Pose;
}

export interface ScaleRange {
  leastPct: number;
  mostPct: number;
}

/** Room between a design and a name that is added under it. */
const CAPTION_GAP_MM = 4;

/** The pose as it is saved and shown: tenths of a millimetre and of a degree, and a whole percent. */
export function tidyPose({ xMm, yMm, angleDeg, scalePct }: Pose): Pose {
  'worklet';
  const tenths = (value: number): number => Math.round(value * 10) / 10 || 0;
  return {
    xMm: tenths(xMm),
    yMm: tenths(yMm),
    angleDeg: tenths(normalAngleDeg(angleDeg)),
    scalePct: Math.round(scalePct),
  };
}

/** The box around several, turned by `angleDeg` and counting as scaled to `scalePct`. */
export function boxAround(boxes: Box[], angleDeg: number, scalePct: number): Box {
  'worklet';
  const { cos, sin } = turnOf(angleDeg);
  let [minX, minY, maxX, maxY] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { extent, pose } of boxes) {
    const { widthMm, heightMm } = designSizeMm(extent, pose.scalePct);
    const own = turnOf(pose.angleDeg - angleDeg);
    const reachX = (Math.abs(widthMm * own.cos) + Math.abs(heightMm * own.sin)) / 2;
    const reachY = (Math.abs(widthMm * own.sin) + Math.abs(heightMm * own.cos)) / 2;
    const [x, y] = [pose.xMm * cos + pose.yMm * sin, pose.yMm * cos - pose.xMm * sin];
    [minX, maxX] = [Math.min(minX, x - reachX), Math.max(maxX, x + reachX)];
    [minY, maxY] = [Math.min(minY, y - reachY), Math.max(maxY, y + reachY)];
  }
  const [x, y] = [(minX + maxX) / 2, (minY + maxY) / 2];
  return {
    extent: { widthMm: (100 * (maxX - minX)) / scalePct, heightMm: (100 * (maxY - minY)) / scalePct, marginMm: 0 },
    pose: { xMm: x * cos - y * sin, yMm: x * sin + y * cos, angleDeg, scalePct },
  };
}

/** Several Elements as one thing to move. It has the angle and the scale of the first. */
export function groupBox(boxes: Box[]): Box {
  return boxes.length === 1 ? boxes[0] : boxAround(boxes, boxes[0].pose.angleDeg, boxes[0].pose.scalePct);
}

/** The Elements' boxes, and then that of the edge round them all, which is fitted like one more Element. */
export function withEdgeBox(boxes: Box[], edge?: Edge): Box[] {
  'worklet';
  if (!edge) return boxes;
  const { extent, pose } = boxAround(boxes, boxes[0].pose.angleDeg, boxes[0].pose.scalePct);
  return [...boxes, { extent: { ...extent, marginMm: EDGE_REACH_MM[edge.kind] }, pose }];
}

/** The scales of a group at which every member stays within its own limits. */
export function groupScaleRange(boxes: Box[]): ScaleRange {
  const ratios = boxes.map(({ pose }) => boxes[0].pose.scalePct / pose.scalePct);
  return {
    leastPct: Math.ceil(MIN_SCALE_PCT * Math.max(...ratios)),
    mostPct: Math.floor(MAX_SCALE_PCT * Math.min(...ratios)),
  };
}

/** Where a member goes when its group goes from one pose to another. */
export function carriedPose(member: Pose, from: Pose, to: Pose): Pose {
  'worklet';
  const stretch = to.scalePct / from.scalePct;
  const { cos, sin } = turnOf(to.angleDeg - from.angleDeg);
  const armX = stretch * (member.xMm - from.xMm);
  const armY = stretch * (member.yMm - from.yMm);
  return {
    xMm: to.xMm + armX * cos - armY * sin,
    yMm: to.yMm + armX * sin + armY * cos,
    angleDeg: member.angleDeg + to.angleDeg - from.angleDeg,
    scalePct: member.scalePct * stretch,
  };
}

export function movedGroup(boxes: Box[], change: Partial<Pose>): Box[] {
  const from = groupBox(boxes).pose;
  return boxes.map(({ extent, pose }) => ({ extent, pose: tidyPose(carriedPose(pose, from, { ...from, ...change })) }));
}

/** The fit rule holds for each Element by itself. */
export function allFit(boxes: Box[], hoop: HoopField): boolean {
  return boxes.every(({ extent, pose }) => fitsHoop(extent, pose, hoop));
}

/** Centres a group at its angle and at the largest whole percent that fits, or at its smallest scale if none does. */
export function fitToHoop(boxes: Box[], hoop: HoopField): Box[] {
  const { leastPct, mostPct } = groupScaleRange(boxes);
  for (let scalePct = mostPct; ; scalePct--) {
    const fitted = movedGroup(boxes, { xMm: 0, yMm: 0, scalePct });
    if (scalePct <= leastPct || allFit(fitted, hoop)) return fitted;
  }
}

/** A way to bring a group inside without resizing it: centring alone if that is enough, else a quarter turn too. */
export function sizeKeepingFit(boxes: Box[], hoop: HoopField): { way: 'centre' | 'turn'; boxes: Box[] } | undefined {
  const centred = movedGroup(boxes, { xMm: 0, yMm: 0 });
  if (allFit(centred, hoop)) return { way: 'centre', boxes: centred };
  const turned = movedGroup(boxes, { xMm: 0, yMm: 0, angleDeg: boxes[0].pose.angleDeg + 90 });
  return allFit(turned, hoop) ? { way: 'turn', boxes: turned } : undefined;
}

/** Of `hoops`, the one of least area that holds a group at its size, centred, as it is or after a quarter turn. */
export function smallestHoopFor<Hoop extends HoopField>(boxes: Box[], hoops: readonly Hoop[]): Hoop | undefined {
  const area = (hoop: Hoop): number => hoop.stitchWMm * hoop.stitchHMm;
  return hoops.filter((hoop) => sizeKeepingFit(boxes, hoop)).sort((a, b) => area(a) - area(b))[0];
}

/** Upright, and centred under the others. */
export function poseUnder(others: Box[], extent: DesignExtent): Pose {
  const { extent: above, pose } = boxAround(others, 0, 100);
  const dropMm = above.heightMm / 2 + CAPTION_GAP_MM + designSizeMm(extent, 100).heightMm / 2;
  return tidyPose({ ...pose, yMm: pose.yMm + dropMm });
}
