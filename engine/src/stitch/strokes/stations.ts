import { rungBetween } from './rungs';
import { railAdvances } from './smooth-rungs';
import type { Rung, Station, StrokeStyle } from './stroke-network';

/** Between holes on the same edge. A thin column opens up, or its holes would cut the cloth. */
const SPACING_MM = 0.4;
const THIN_SPACING_MM = 0.5;
const THIN_MM = 0.8;
const FULL_MM = 1.6;
/** On a bend, spacing is measured this share of the way in from the outer edge. */
const SPACING_INSET = 0.12;

/** The widths at which a line becomes a bean stitch and a satin. Letters are always satin. */
const LINE_LIMITS_MM: Record<StrokeStyle['source'], { bean: number; satin: number }> = {
  lettering: { bean: 0, satin: 0 },
  logo: { bean: 0.35, satin: 0.6 },
  drawing: { bean: 0.45, satin: 0.8 },
};
/** A stroke changes its stitch only for this many stations or more, about 3 mm. */
const LEAST_STRETCH = 12;
/** A point is cut off where it is this wide, but by no more than this many stations. */
const BLUNT_MM = 0.5;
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
  const stations: Station[] = [];
  for (let n = 0, from = 0; n <= count; n++) {
    const wanted = (total * n) / count;
    while (from < rungs.length - 2 && crossings[from + 1] < wanted) from++;
    const share = (wanted - crossings[from]) / (crossings[from + 1] - crossings[from]);
    stations.push(stationOn(rungBetween(rungs[from], rungs[from + 1], share)));
  }
  return stations;
}

/** Drops the last stations of a point, which would be widened into a blob or crowd into one hole. */
function blunted(stations: Station[]): Station[] {
  if (stations.length <= 4 * TIP_STATIONS) return stations;
  const tipLength = (at: (depth: number) => Station): number => {
    const limitMm = Math.min(BLUNT_MM, at(2 * TIP_STATIONS).widthMm / 2);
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

/** Sets each station's stitch from the mean width round it. A short stretch of a lighter stitch takes its neighbour's. */
function chooseKinds(stations: Station[], { source, fabric }: StrokeStyle): void {
  const limits = LINE_LIMITS_MM[source];
  if (limits.satin === 0) return;
  const lightest = fabric === 'towel' ? 'bean' : 'run';
  const stretches = Math.max(1, Math.round(stations.length / LEAST_STRETCH));
  let previous: Station['kind'] | undefined;
  for (let n = 0; n < stretches; n++) {
    const stretch = stations.slice((n * stations.length) / stretches, ((n + 1) * stations.length) / stretches);
    const meanMm = stretch.reduce((sum, { widthMm }) => sum + widthMm, 0) / stretch.length;
    const widthMm = Math.max(meanMm, ...stretch.map((station) => station.widthMm / 2));
    const isSatin = widthMm >= limits.satin * (previous === 'satin' ? 0.75 : 1);
    const isBean = widthMm >= limits.bean * (previous === 'run' ? 1.2 : 0.9);
    previous = isSatin ? 'satin' : isBean ? 'bean' : lightest;
    for (const station of stretch) station.kind = previous;
  }
}

/** Where the stitches cross a stroke, evenly spaced, and which stitch suits the width there. */
export function placeStations(rungs: Rung[], style: StrokeStyle): Station[] {
  const stations = blunted(evenStations(rungs));
  chooseKinds(stations, style);
  return stations;
}
