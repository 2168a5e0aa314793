import type { PaintingArtwork } from '../../design/artwork';
import type { SizeMm } from '../../design/design-box';
import { FABRIC_TRAITS, type Fabric } from '../../design/fabric';
import { outlineBounds, TOO_THIN } from '../../design/painting-outline';
import { Command, type Pattern } from '../../design/pattern';
import type { Thread } from '../../design/thread';
import { labOfHex } from '../../lib/colour/lab';
import { centreOf } from '../../lib/geometry/bounds';
import { InputError } from '../../lib/input-error';
import { rememberEach } from '../../lib/tasks/remember';
import { inChunks, portion, type Task } from '../../lib/tasks/task';
import { thinOut } from '../../stitches/density/thin-out';
import { Needle } from '../../stitches/needle';
import type { SewOrder } from '../sewing';
import { planCanvas, type Block } from './canvas';
import { finishPainting } from './finishing/finish-painting';
import { MOST_BLOCKS } from './finishing/thread-stacks';
import { allowForPull } from './pull';
import { routeLayers } from './route-layers';
import { quietestLayer, sewUnderlay } from './underlay';

/** The outermost hole on each side may be drawn out this far, to end this near the side of the design's box. */
const MOST_REACH_MM = 0.8;
const BOX_SLACK_MM = 0.1;

/** All that the stitches depend on. Blends are planned from the layers' own colours, whichever spools sew them. */
interface Plan {
  layerRgbs: string[];
  scale: number;
  fabric: Fabric;
  size: SizeMm;
}

/** Lanes that run along an edge stop a little short of it. Stretching the whole painting would shift its details. */
function* reachSides(runs: number[][], middleMm: number, halfSideMm: number, axis: number): Task<void> {
  for (const way of [-1, 1]) {
    let [outermost, at] = [runs[0], axis];
    for (const holes of runs) {
      for (let i = axis; i < holes.length; i += 2)
        if (way * holes[i] > way * outermost[at]) [outermost, at] = [holes, i];
    }
    const shortMm = halfSideMm - BOX_SLACK_MM - way * (outermost[at] - middleMm);
    outermost[at] += way * Math.max(0, Math.min(MOST_REACH_MM, shortMm));
    yield;
  }
}

function* sewBlocks(laid: Block[], artwork: PaintingArtwork, { scale, fabric, size }: Plan): Task<Pattern> {
  const blocks: Block[] = [];
  for (const { layer, runs } of laid) {
    blocks.push({ layer, runs: runs.map((holes) => allowForPull(holes, FABRIC_TRAITS[fabric].pullMm)) });
    yield;
  }
  const middlePx = centreOf(yield* outlineBounds(artwork.outline));
  const [middleX, middleY] = [middlePx.x, middlePx.y].map((px) => px * artwork.pixelMm * scale);
  const allRuns = blocks.flatMap(({ runs }) => runs);
  yield* reachSides(allRuns, middleX, size.widthMm / 2, 0);
  yield* reachSides(allRuns, middleY, size.heightMm / 2, 1);
  const needle = new Needle(size);
  for (const { layer, runs } of blocks) {
    for (const holes of runs) {
      needle.useThread(layer);
      yield* inChunks(holes.length, 8192, (start, end) => {
        for (let i = start; i < end; i += 2) needle.stitchTo(holes[i] - middleX, holes[i + 1] - middleY);
      });
      needle.trim();
    }
  }
  return yield* thinOut(needle.finish([]));
}

/** The stitches, with each block naming a layer and not yet a thread. */
function* sewLayers(artwork: PaintingArtwork, plan: Plan): Task<Pattern> {
  const canvas = yield* portion(0, 0.45, planCanvas(artwork, plan.scale, plan.layerRgbs.map(labOfHex)));
  const layers = yield* portion(0.45, 0.7, routeLayers(canvas));
  if (layers.every((runs) => runs.length === 0)) throw new InputError(TOO_THIN);
  // With no block to spare, the underlay shares the first layer's.
  const underlayLayer =
    layers.length < MOST_BLOCKS ? quietestLayer(canvas) : layers.findIndex((runs) => runs.length > 0);
  const underlay = { layer: underlayLayer, runs: yield* sewUnderlay(canvas, plan.fabric) };
  const ground = layers.map((runs, layer) => ({ layer, runs }));
  return yield* sewBlocks(yield* portion(0.7, 0.95, finishPainting(canvas, underlay, ground)), artwork, plan);
}

/** Gives each block its layer's spool. Neighbours that now share one become one block. */
function inSpools(layered: Pattern, threadOfLayer: number[], threads: Thread[]): Pattern {
  const commands = layered.commands.slice();
  let start = -1;
  const blockThreads = layered.blockThreads
    .map((layer) => threadOfLayer[layer])
    .filter((thread, block, all) => {
      start = layered.commands.indexOf(Command.ColourChange, start + 1);
      if (thread === all[block - 1]) commands[start] = Command.Trim;
      return thread !== all[block - 1];
    });
  return { x: layered.x.slice(), y: layered.y.slice(), commands, threads, blockThreads };
}

const lastSewn = rememberEach<Pattern>();

/** Stitches a painting for a scale, a fabric and a choice of threads. At least one thread must be kept. */
export function* stitchPainting(artwork: PaintingArtwork, order: SewOrder): Task<Pattern> {
  const { scale, fabric, size, threads } = order;
  const sewn = order.parts.filter(({ isSewn }) => isSewn);
  const plan = { layerRgbs: sewn.map(({ rgb }) => rgb), scale, fabric, size };
  const layered = yield* lastSewn(artwork, plan, () => sewLayers(artwork, plan));
  return inSpools(
    layered,
    sewn.map(({ threadIndex }) => threadIndex),
    threads,
  );
}
