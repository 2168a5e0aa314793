import type { PaintingArtwork } from '../../design/artwork';
import type { SizeMm } from '../../design/design-box';
import { FABRIC_TRAITS } from '../../design/fabric';
import { TOO_THIN } from '../../design/painting-outline';
import type { Pattern } from '../../design/pattern';
import { colourDifference } from '../../lib/colour/difference';
import { labOfHex, type Lab } from '../../lib/colour/lab';
import { joinBounds } from '../../lib/geometry/bounds';
import { ringBounds } from '../../lib/geometry/rings';
import { InputError } from '../../lib/input-error';
import { inChunks, portion, type Task } from '../../lib/tasks/task';
import { thinOut } from '../../stitches/density/thin-out';
import { Needle } from '../../stitches/needle';
import type { SewOrder } from '../sewing';
import { planCanvas } from './canvas';
import { catchlightRuns, whiskerRun } from './detail-runs';
import { routeLayers } from './route-layers';
import { quietestLayer, sewUnderlay } from './underlay';

const MOST_STRETCH = 1.1;

/** Runs of holes in one thread, each as x0, y0, x1, y1, … in the canvas's millimetres. */
interface Block {
  threadIndex: number;
  runs: number[][];
}

/** Sews the blocks centred, and stretched by the fraction of a stitch that makes them fill `size` exactly. */
function* sewBlocks(blocks: Block[], size: SizeMm, needle: Needle): Task<void> {
  const { minX, minY, maxX, maxY } = joinBounds(blocks.flatMap(({ runs }) => runs.map(ringBounds)));
  const [scaleX, scaleY] = [size.widthMm / (maxX - minX), size.heightMm / (maxY - minY)].map((scale) =>
    Math.min(scale, MOST_STRETCH),
  );
  const [middleX, middleY] = [(minX + maxX) / 2, (minY + maxY) / 2];
  for (const { threadIndex, runs } of blocks) {
    for (const holes of runs) {
      needle.useThread(threadIndex);
      yield* inChunks(holes.length, 8192, (start, end) => {
        for (let i = start; i < end; i += 2)
          needle.stitchTo((holes[i] - middleX) * scaleX, (holes[i + 1] - middleY) * scaleY);
      });
      needle.trim();
    }
  }
}

/** Glints are sewn only in a thread at least this light. */
const GLINT_LIGHTNESS = 60;

function nearestLayer(lab: Lab, threadLabs: Lab[]): number {
  const differences = threadLabs.map((threadLab) => colourDifference(lab, threadLab));
  return differences.indexOf(Math.min(...differences));
}

/** Stitches a painting anew for a scale, a fabric and a choice of threads. At least one thread must be kept. */
export function* stitchPainting(artwork: PaintingArtwork, order: SewOrder): Task<Pattern> {
  const { scale, fabric, size, threads } = order;
  const pixelMm = artwork.pixelMm * scale;
  const sewn = order.parts.filter(({ isSewn }) => isSewn);
  const kept = sewn.map(({ threadIndex }) => threadIndex);
  // Blends are planned from the layers' own colours, so a swapped spool takes the same place.
  const threadLabs = sewn.map(({ rgb }) => labOfHex(rgb));
  const canvas = yield* portion(0, 0.6, planCanvas(artwork, pixelMm, threadLabs));
  const layers = yield* portion(0.6, 0.95, routeLayers(canvas, FABRIC_TRAITS[fabric].pullMm));
  for (const { line, lab } of artwork.whiskers) layers[nearestLayer(lab, threadLabs)].push(whiskerRun(line, pixelMm));
  const blocks: Block[] = [
    { threadIndex: kept[quietestLayer(canvas)], runs: yield* sewUnderlay(canvas, fabric) },
    ...layers.map((runs, layer) => ({ threadIndex: kept[layer], runs })),
    {
      threadIndex: kept[0],
      runs: threadLabs[0][0] >= GLINT_LIGHTNESS ? catchlightRuns(artwork.catchlights, pixelMm) : [],
    },
  ];
  if (layers.every((runs) => runs.length === 0)) throw new InputError(TOO_THIN);
  const needle = new Needle(size);
  yield* sewBlocks(blocks, size, needle);
  return yield* thinOut(needle.finish(threads));
}
