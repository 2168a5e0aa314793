import { inChunks, type Task } from '../../lib/tasks/task';
import { BARE, borderPixels, LISTED_PER_CHUNK, type LabelMap } from '../trace/label-map';
import type { Swatch } from './find-pens';
import type { InkField } from './ink-field';

/** Colouring ends where it has faded to this share of its pen, but no further in than this. */
const FRINGE = { share: 0.52, deepestMm: 1.8 };
/** Unless the pen shows this boldly close by, the place is light colouring and no fringe. */
const BOLD = { share: 0.75, withinMm: 1 };
const EVENING_MM = 0.3;

/** Thread has one strength, so an area's pale fringe would make it fat. Wears that away, except behind a line. */
export function* trimFringe(labels: LabelMap, pens: Swatch[], nearLines: Uint8Array, field: InkField): Task<void> {
  const { width, values } = labels;
  const { rgba, pxPerMm } = field;
  // Each pen is judged in the channel that it takes most of.
  const channels = pens.map(({ rgb }) => rgb.indexOf(Math.min(...rgb)));
  const losses = pens.map(({ rgb }) => 255 - Math.min(...rgb));
  const boldTaps = [1, -1, width, -width].map((step) => step * Math.round(BOLD.withinMm * pxPerMm));
  const reach = Math.round(EVENING_MM * pxPerMm);
  const taps = [0, 0, reach, -reach, reach * width, -reach * width];
  const isPale = (at: number): boolean => {
    const channel = channels[values[at] - 1];
    let sum = 0;
    for (let i = 0; i < taps.length; i++) {
      const tap = 4 * (at + taps[i]);
      sum += rgba[tap + 3] ? rgba[tap + channel] : 255;
    }
    const loss = losses[values[at] - 1];
    if (255 - sum / taps.length > FRINGE.share * loss) return false;
    return boldTaps.some(
      (step) => rgba[4 * (at + step) + 3] && 255 - rgba[4 * (at + step) + channel] > BOLD.share * loss,
    );
  };
  const isSeen = nearLines.slice();
  let front = (yield* borderPixels(labels, 1)).filter((at) => values[at] === BARE && !nearLines[at]);
  for (let depth = 0; depth < FRINGE.deepestMm * pxPerMm; depth++) {
    const [worn, last]: number[][] = [[], front];
    yield* inChunks(last.length, LISTED_PER_CHUNK / 2, (start, end) => {
      for (let i = 4 * start; i < 4 * end; i++) {
        const at = last[i >> 2] + (i & 1 ? 1 : -1) * (i & 2 ? width : 1);
        if (values[at] === BARE || isSeen[at]) continue;
        isSeen[at] = 1;
        if (!isPale(at)) continue;
        values[at] = BARE;
        worn.push(at);
      }
    });
    front = worn;
  }
}
