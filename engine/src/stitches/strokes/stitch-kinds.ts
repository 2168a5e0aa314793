import { distanceBetween } from '../../lib/geometry/point';
import { heading } from '../../lib/geometry/vectors';
import { quantile } from '../../lib/raster/quantile';
import type { Task } from '../../lib/tasks/task';
import type { Station, Stroke, StrokeStyle } from './stroke-network';

type Kind = Station['kind'];

const BLOT_MM = 1.25;
/**
 * The usual widths from which a network is sewn as bean stitch and as satin. Typed letters are always satin. A line that keeps
 * changing its stitch looks patched, so a stretch differs from its network only as a hairline among satins, or as a
 * swelling among lines.
 */
const LIMITS_MM: Record<StrokeStyle['source'], { bean: number; satin: number; hairline: number; swelling: number }> = {
  lettering: { bean: 0, satin: 0, hairline: 0, swelling: 0 },
  logo: { bean: 0.3, satin: 0.55, hairline: 0.3, swelling: 0.6 },
  writing: { bean: 0.3, satin: 0.62, hairline: 0.5, swelling: BLOT_MM },
  drawing: { bean: 0.3, satin: 0.62, hairline: 0.5, swelling: BLOT_MM },
};
const WIDEST_LINE_MM = 1.7;
/** A line this wide with more blots than this, as in handwriting, is satin throughout. */
const BLOTTED_LINE_MM = 0.55;
const MOST_BLOT_SHARE = 0.08;
/** Stitches are chosen for this many stations at a time, about 3 mm. */
const STRETCH_STATIONS = 12;
/** Anything shorter has no room for a run, and is sewn as a dot. */
const SPECK_MM = 0.8;
/** A logo's letter of thick and thin strokes has lines where it is under this width and this share of its stems'. */
const SERIF = { widthMm: 0.4, stemShare: 0.65, stretchStations: 6 };
const MOST_SAMPLED_STATIONS = 2000;
const LINE_END_MM = 0.15;
/** A swelling stays satin down to this width, and gives up its extra width over this many stations. */
const TAPER_END_MM = 0.46;
const TAPER_STATIONS = 14;
const LONGEST_TAPER_STATIONS = 48;
const STILL_NARROWING_MM = 0.05;

function medianWidthMm(stations: Station[]): number {
  return Float32Array.from(stations, ({ widthMm }) => widthMm).sort()[stations.length >> 1];
}

function stretchesOf({ stations }: Stroke, stationCount: number): Station[][] {
  const count = Math.max(1, Math.round(stations.length / stationCount));
  const start = (n: number): number => Math.round((n * stations.length) / count);
  return Array.from({ length: count }, (_, n) => stations.slice(start(n), start(n + 1)));
}

/** A line is drawn in lengthwise where it turns back, so its end reaches a little further. */
function lengthenLineEnd(end: Station, inner: Station): void {
  if (end.kind === 'satin') return;
  const outwards = heading(inner, end);
  end.x += outwards.x * LINE_END_MM;
  end.y += outwards.y * LINE_END_MM;
}

/** Carries the satin of a swelling on into its line for as long as that is wide, and narrows it to meet the line. */
function taperSwellings(stations: Station[]): void {
  for (const way of [stations, [...stations].reverse()]) {
    for (let i = 1; i < way.length; i++) {
      if (way[i].kind === 'satin' || way[i - 1].kind !== 'satin') continue;
      const limit = Math.min(way.length, i + LONGEST_TAPER_STATIONS);
      while (i < limit && way[i].widthMm >= TAPER_END_MM && way[i].widthMm < way[i - 1].widthMm + STILL_NARROWING_MM)
        way[i++].kind = 'satin';
      for (let n = 1; i < way.length && n <= Math.min(i, TAPER_STATIONS); n++)
        way[i - n].fullness = Math.min(way[i - n].fullness, n / (TAPER_STATIONS + 1));
    }
  }
}

/** Turns satin into run or bean stitch where a network's strokes are thin lines. */
export function* chooseKinds(strokes: Stroke[], { source, fabric, isLogo }: StrokeStyle): Task<void> {
  const limits = LIMITS_MM[source];
  const isLetter = source === 'lettering';
  if (isLetter && !isLogo) return;
  const everyStation = strokes.flatMap(({ stations }) => stations);
  if (everyStation.every((station) => distanceBetween(station, everyStation[0]) < SPECK_MM)) return;
  const stride = Math.ceil(everyStation.length / MOST_SAMPLED_STATIONS);
  const sampled = everyStation.filter((_, i) => i % stride === 0);
  const usualMm = medianWidthMm(sampled);
  const blotShare = sampled.filter(({ widthMm }) => widthMm >= BLOT_MM).length / sampled.length;
  const isSatin = usualMm >= limits.satin || (usualMm >= BLOTTED_LINE_MM && blotShare > MOST_BLOT_SHARE);
  const serifMm = (): number =>
    Math.min(
      SERIF.widthMm,
      SERIF.stemShare *
        quantile(
          sampled.map(({ widthMm }) => widthMm),
          0.8,
        ),
    );
  const satinFromMm = isLetter ? serifMm() : isSatin ? limits.hairline : limits.swelling;
  const lineKind: Kind = usualMm >= limits.bean || fabric === 'towel' ? 'bean' : 'run';
  for (const [index, stroke] of strokes.entries()) {
    if (index % 64 === 0) yield;
    const stretches = stretchesOf(stroke, isLetter ? SERIF.stretchStations : STRETCH_STATIONS);
    const isLine = stretches.map(
      (stretch) => medianWidthMm(stretch) < satinFromMm && stretch.every(({ widthMm }) => widthMm < WIDEST_LINE_MM),
    );
    stretches.forEach((stretch, n) => {
      const isBriefNeck = isSatin && !isLetter && !isLine[n - 1] && !isLine[n + 1];
      if (isLine[n] && !isBriefNeck) for (const station of stretch) station.kind = lineKind;
    });
    const { stations } = stroke;
    const last = stations.length - 1;
    taperSwellings(stations);
    lengthenLineEnd(stations[0], stations[Math.min(last, 3)]);
    lengthenLineEnd(stations[last], stations[Math.max(0, last - 3)]);
  }
}
