import { distanceBetween } from '../../lib/geometry/point';
import type { Station, Stroke, StrokeStyle } from './stroke-network';
import { PUSH_MM } from './sweep';

type Kind = Station['kind'];

/** The usual widths from which a network is sewn as bean stitch and as satin. Letters are always satin. */
const LIMITS_MM: Record<StrokeStyle['source'], { bean: number; satin: number; hairline: number }> = {
  lettering: { bean: 0, satin: 0, hairline: 0 },
  logo: { bean: 0.3, satin: 0.55, hairline: 0.3 },
  drawing: { bean: 0.3, satin: 0.62, hairline: 0.5 },
};
/**
 * A line that keeps changing its stitch looks patched, so a stretch differs from its network only when it is far off:
 * a hairline among satins, or a blot among lines.
 */
const BLOT_MM = 1.25;
const WIDEST_LINE_MM = 1.7;
/** A line this wide with more blots than this, as in handwriting, is satin throughout. */
const BLOTTED_LINE_MM = 0.55;
const MOST_BLOT_SHARE = 0.08;
/** Stitches are chosen for this many stations at a time, about 3 mm. */
const STRETCH_STATIONS = 12;
/** Anything shorter has no room for a run, and is sewn as a dot. */
const SPECK_MM = 0.8;

function medianWidthMm(stations: Station[]): number {
  return Float32Array.from(stations, ({ widthMm }) => widthMm).sort()[stations.length >> 1];
}

function stretchesOf({ stations }: Stroke): Station[][] {
  const count = Math.max(1, Math.round(stations.length / STRETCH_STATIONS));
  const start = (n: number): number => Math.round((n * stations.length) / count);
  return Array.from({ length: count }, (_, n) => stations.slice(start(n), start(n + 1)));
}

/** A line is drawn in lengthwise where it turns back, which would open a gap at each junction. */
function lengthenLineEnd(end: Station, outwards: 1 | -1): void {
  if (end.kind === 'satin') return;
  const byMm = outwards * (PUSH_MM + Math.max(end.leftPullMm, end.rightPullMm));
  end.x += end.acrossY * byMm;
  end.y -= end.acrossX * byMm;
}

/** Turns satin into run or bean stitch where a network's strokes are thin lines. */
export function chooseKinds(strokes: Stroke[], { source, fabric }: StrokeStyle): void {
  const limits = LIMITS_MM[source];
  if (limits.satin === 0) return;
  const everyStation = strokes.flatMap(({ stations }) => stations);
  if (everyStation.every((station) => distanceBetween(station, everyStation[0]) < SPECK_MM)) return;
  const usualMm = medianWidthMm(everyStation);
  const blotShare = everyStation.filter(({ widthMm }) => widthMm >= BLOT_MM).length / everyStation.length;
  const isSatin = usualMm >= limits.satin || (usualMm >= BLOTTED_LINE_MM && blotShare > MOST_BLOT_SHARE);
  const satinFromMm = isSatin ? limits.hairline : BLOT_MM;
  const lineKind: Kind = usualMm >= limits.bean || fabric === 'towel' ? 'bean' : 'run';
  for (const stroke of strokes) {
    const stretches = stretchesOf(stroke);
    const isLine = stretches.map(
      (stretch) => medianWidthMm(stretch) < satinFromMm && stretch.every(({ widthMm }) => widthMm < WIDEST_LINE_MM),
    );
    stretches.forEach((stretch, n) => {
      const isBriefNeck = isSatin && !isLine[n - 1] && !isLine[n + 1];
      if (isLine[n] && !isBriefNeck) for (const station of stretch) station.kind = lineKind;
    });
    lengthenLineEnd(stroke.stations[0], -1);
    lengthenLineEnd(stroke.stations[stroke.stations.length - 1], 1);
  }
}
