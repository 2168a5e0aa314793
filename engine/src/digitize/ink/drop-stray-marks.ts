import { joinBounds, longestSide, type Bounds } from '../../lib/geometry/bounds';
import { findComponents, paintComponents, type Component } from '../../lib/raster/components';
import type { Task } from '../../lib/tasks/task';
import { BARE, MARGIN_PX, type LabelMap } from '../trace/label-map';
import type { Paper } from './find-paper';

/** A mark with less of the ink than this is no part of the drawing when it is cut by the sheet's edge… */
const CUT_MARK_SHARE = 0.03;
/** …or with less than this, when it lies this share of the drawing's length away from it. */
const SPECK_SHARE = 0.004;
const SPECK_DISTANCE = 0.04;
const GRAIN_PX = 5;
/** A mark with no more pixels than this for its length is a single stroke, such as a scrap of ruling. */
const SINGLE_STROKE_PX = 5;

/** Clears grain, dirt and scraps at the edge from a map of one label. Returns the box around what is left, if anything. */
export function* dropStrayMarks(labels: LabelMap, paper: Paper): Task<Bounds | undefined> {
  const found = yield* findComponents(labels, { diagonals: true });
  const marks = found.components.filter(({ value, areaPx }) => value !== BARE && areaPx >= GRAIN_PX);
  const inkPx = marks.reduce((sum, { areaPx }) => sum + areaPx, 0);
  const isSlight = ({ areaPx, bounds }: Component): boolean =>
    areaPx <
    Math.max(
      CUT_MARK_SHARE * inkPx,
      SINGLE_STROKE_PX * Math.hypot(bounds.maxX - bounds.minX, bounds.maxY - bounds.minY),
    );
  const whole = marks.filter((mark) => paper.isPerfect || !isSlight(mark) || !isCutByEdge(mark, paper, labels));
  const largestPx = whole.reduce((most, { areaPx }) => Math.max(most, areaPx), 0);
  const leastPx = paper.isPerfect ? 0 : Math.min(largestPx / 4, SPECK_SHARE * inkPx);
  const body = joinBounds(whole.filter(({ areaPx }) => areaPx >= leastPx).map(({ bounds }) => bounds));
  const reach = SPECK_DISTANCE * longestSide(body);
  const kept = new Set(
    whole.filter(
      ({ bounds }) =>
        bounds.maxX > body.minX - reach &&
        bounds.minX < body.maxX + reach &&
        bounds.maxY > body.minY - reach &&
        bounds.minY < body.maxY + reach,
    ),
  );
  yield* paintComponents(
    found,
    found.components.map((mark) => (kept.has(mark) ? mark.value : BARE)),
    labels.values,
  );
  return kept.size > 0 ? body : undefined;
}

function isCutByEdge({ bounds }: Component, paper: Paper, { width, height }: LabelMap): boolean {
  const { minX, minY, maxX, maxY } = bounds;
  if (minX <= MARGIN_PX || minY <= MARGIN_PX || maxX >= width - MARGIN_PX - 3 || maxY >= height - MARGIN_PX)
    return true;
  const isOffSheet = (x: number, y: number): boolean =>
    paper.isOnSheet[
      Math.floor((y - MARGIN_PX) / paper.sidePx) * paper.width + Math.floor((x - MARGIN_PX) / paper.sidePx)
    ] === 0;
  const [middleX, middleY] = [(minX + maxX) / 2, (minY + maxY) / 2];
  return (
    isOffSheet(minX - 2, middleY) ||
    isOffSheet(maxX + 1, middleY) ||
    isOffSheet(middleX, minY - 2) ||
    isOffSheet(middleX, maxY + 1)
  );
}
