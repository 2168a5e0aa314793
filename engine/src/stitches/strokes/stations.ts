import { rungBetween } from './rungs';
import { railAdvances } from './smooth-rungs';
import type { Rung, Station } from './stroke-network';

/** Between holes on the same edge. A thin column opens up, or its holes would cut the cloth. */
const SPACING_MM = 0.4;
const THIN_SPACING_MM = 0.5;
const THIN_MM = 0.8;
const FULL_MM = 1.6;
/** On a bend, spacing is measured this share of the way in from the outer edge. */
const SPACING_INSET = 0.12;

/** A point is cut off where it is this wide, but by no more than this many stations. */
const BLUNT_MM = 0.4;
const TIP_STATIONS = 2;

function stationOn({ left, right }: Rung): Station {
  const dx = right.x - left.x;
  const dy = right.y - left.y;
  const widthMm = Math.sqrt(dx * dx + dy * dy) || 1e-6;
  return {
    x: left.x + dx / 2,
    y: left.y + dy / 2,
    acrossX: dx / widthMm,
    acrossY: dy / widthMm,
    widthMm,
    leftPullMm: left.pullMm,
    rightPullMm: right.pullMm,
    fullness: 1,
    kind: 'satin',
  };
}

function evenStations(rungs: Rung[]): Station[] {
  if (rungs.length === 1) return [stationOn(rungs[0]), stationOn(rungs[0])];
  const { leftMm, rightMm, widthMm } = railAdvances(rungs);
  const crossings = new Float64Array(rungs.length);
  for (let i = 1; i < rungs.length; i++) {
    const leftStep = leftMm[i] - leftMm[i - 1];
    const rightStep = rightMm[i] - rightMm[i - 1];
    const stepMm = Math.max(leftStep, rightStep) - SPACING_INSET * Math.abs(leftStep - rightStep);
    const fullness = Math.max(0, Math.min(1, (widthMm[i] - THIN_MM) / (FULL_MM - THIN_MM)));
    crossings[i] = crossings[i - 1] + (2 * stepMm) / (THIN_SPACING_MM + (SPACING_MM - THIN_SPACING_MM) * fullness);
  }
  const total = crossings[rungs.length - 1];
  const count = Math.max(1, Math.round(total));
  const stations = new Array<Station>(count + 1);
  for (let n = 0, from = 0; n <= count; n++) {
    const wanted = (total * n) / count;
    while (from < rungs.length - 2 && crossings[from + 1] < wanted) from++;
    const share = (wanted - crossings[from]) / (crossings[from + 1] - crossings[from]);
    stations[n] = stationOn(rungBetween(rungs[from], rungs[from + 1], share));
  }
  return stations;
}

/** Drops the last stations of a point, which would be widened into a blob or crowd into one hole. */
function blunted(stations: Station[]): Station[] {
  if (stations.length <= 4 * TIP_STATIONS) return stations;
  const tipLength = (at: (depth: number) => Station): number => {
    const limitMm = at(2 * TIP_STATIONS).widthMm > THIN_MM ? BLUNT_MM : 0;
    let depth = 0;
    while (depth < TIP_STATIONS && at(depth).widthMm < limitMm) depth++;
    return depth;
  };
  const last = stations.length - 1;
  return stations.slice(
    tipLength((depth) => stations[depth]),
    stations.length - tipLength((depth) => stations[last - depth]),
  );
}

/** Where the stitches cross a stroke, evenly spaced. */
export function placeStations(rungs: Rung[]): Station[] {
  return blunted(evenStations(rungs));
}
