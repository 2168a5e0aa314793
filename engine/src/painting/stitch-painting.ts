import { joinBounds } from '../geometry/bounds';
import { ringBounds } from '../geometry/rings';
import type { StitchSettings } from '../model/artwork';
import { designExtent, designSizeMm, type SizeMm } from '../model/design-box';
import { FABRIC_TRAITS } from '../model/fabric';
import type { PaintingArtwork } from '../model/painting-artwork';
import type { Pattern } from '../model/pattern';
import { Needle } from '../stitch/needle';
import { inChunks, portion, type Task } from '../tasks/task';
import { planCanvas, type Canvas } from './canvas';
import { routeLayer } from './route-layer';
import { TravelMap } from './travel-map';

/** Runs of holes in one thread, each as x0, y0, x1, y1, … in the canvas's millimetres. */
interface Block {
  threadIndex: number;
  runs: number[][];
}

function* routeLayers(canvas: Canvas, keptThreads: number[], pullMm: number): Task<Block[]> {
  const map = new TravelMap(canvas);
  yield* map.survey();
  const blocks: Block[] = [];
  for (let layer = keptThreads.length - 1; layer >= 0; layer--) {
    yield { step: 'Joining the stitches', fraction: blocks.length / keptThreads.length };
    blocks.unshift({ threadIndex: keptThreads[layer], runs: yield* routeLayer(canvas, map, layer, pullMm) });
  }
  return blocks;
}

/** Sews the blocks centred, and stretched by the fraction of a stitch that makes them fill `size` exactly. */
function* sewBlocks(blocks: Block[], size: SizeMm, needle: Needle): Task<void> {
  const { minX, minY, maxX, maxY } = joinBounds(blocks.flatMap(({ runs }) => runs.map(ringBounds)));
  const [scaleX, scaleY] = [size.widthMm / (maxX - minX), size.heightMm / (maxY - minY)];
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

/** Stitches a painting anew for a scale, a fabric and a choice of threads. At least one thread must be kept. */
export function* stitchPainting(artwork: PaintingArtwork, settings: StitchSettings): Task<Pattern> {
  const { scalePct, fabric, droppedThreads } = settings;
  const keptThreads = [...artwork.threads.keys()].filter((thread) => !droppedThreads.includes(thread));
  const canvas = yield* portion(0, 0.65, planCanvas(artwork, (artwork.pixelMm * scalePct) / 100, keptThreads));
  const layers = yield* portion(0.65, 1, routeLayers(canvas, keptThreads, FABRIC_TRAITS[fabric].pullMm));
  const size = designSizeMm(designExtent(artwork, settings), scalePct);
  const needle = new Needle(size);
  yield* sewBlocks(layers, size, needle);
  return needle.finish(artwork.threads);
}
