import { levelOfDepth } from '../../../design/painting-outline';
import { inChunks, type Task } from '../../../lib/tasks/task';
import { lightOf } from '../../../spools/blends/blend-table';
import type { Canvas } from '../canvas';
import { DOT_MM, MARGIN_DOTS } from './dots';
import { describeShades, errorOf, SHADE_FIELDS } from './shade-errors';
import { costOfPly, MOST_BLOCKS, ThreadStacks } from './thread-stacks';

/** The eye mixes a cell, which is two dots each way, with those around it. Each way, a neighbour has this share. */
const BESIDE_SHARE = 0.26;
/** The share of a cell's mixed colour that one thread through it makes. */
const THREAD_SHARE = 0.47;
/** The cloth's colour is not known here. A pale one is the worst case, since it glares through dark thread. */
const CLOTH_LIGHTNESS = 75;
/** What a bare dot costs over and above its colour, in squared colour error. */
const BARE_COST = 50;
/** The silhouette is the lanes' work: later stitches stay this far inside it, and pay this much for each dot beyond. */
const RIM_MM = 0.15;
const OUTSIDE_COST = 30_000;
/** What a dot costs that the polishing changes there. */
const RIM_COST = 2000;
const OUTSIDE = 0xffff;
/** How much a dot's own streak counts beside the mixed error. More makes flatter, crisper shapes. */
const FLATNESS = 0.3;
/** A lone stitch of a thread that only blends to the right colour looks like a scribble, so its streak counts extra. */
const SCRIBBLE = 7;

/** A simulation of the sewn painting beside its photo. */
export class SewnView {
  readonly width: number;
  readonly height: number;
  readonly stacks: ThreadStacks;
  /** For each dot, the shade that the photo has there. */
  private readonly wanted: Uint16Array;
  /** For each cell, how much more X, Y and Z is sewn than wanted. */
  private readonly excess: Float32Array;
  /** For each value of the stacks' `top`: its layer, or -1 for the cloth, and its X, Y and Z. */
  private readonly topLayers = [-1];
  private readonly topLight = new Float32Array(3 * (MOST_BLOCKS + 1));
  private readonly layerLight: Float32Array;
  private shadeFacts: Float32Array = new Float32Array();
  /** The excess that the eye sees at the cell last looked at. */
  private seenX = 0;
  private seenY = 0;
  private seenZ = 0;

  constructor(private readonly canvas: Canvas) {
    const { outline, pixelMm, threadLabs } = canvas;
    const dotsOver = (px: number): number => 2 * (Math.ceil((px * pixelMm) / DOT_MM / 2) + MARGIN_DOTS);
    this.width = dotsOver(outline.width);
    this.height = dotsOver(outline.height);
    this.stacks = new ThreadStacks(this.width, this.height);
    this.wanted = new Uint16Array(this.width * this.height).fill(OUTSIDE);
    this.excess = new Float32Array((3 * this.wanted.length) / 4);
    this.layerLight = Float32Array.from(threadLabs.flatMap(lightOf));
    this.topLight.set(lightOf([CLOTH_LIGHTNESS, 0, 0]));
  }

  /** The number of the next block, which lies over all before it. It is the last one's if that has the same thread. */
  addBlock(layer: number): number {
    const { topLayers } = this;
    if (topLayers[topLayers.length - 1] !== layer) {
      this.topLight.set(this.layerLight.subarray(3 * layer, 3 * layer + 3), 3 * topLayers.length);
      topLayers.push(layer);
    }
    return topLayers.length - 2;
  }

  /** Call once, when the ground is laid. From then on, `mixIn` must follow each change to the stacks. */
  *compareWithPhoto(): Task<void> {
    const { outline, pixelMm } = this.canvas;
    this.shadeFacts = yield* describeShades(this.canvas);
    const pixelsUnder = (px: number): Int32Array =>
      new Int32Array(Math.floor((px * pixelMm) / DOT_MM)).map((_, dot) => ((dot + 0.5) * DOT_MM) / pixelMm);
    const [columns, rows] = [pixelsUnder(outline.width), pixelsUnder(outline.height)];
    yield* inChunks(rows.length, Math.ceil(20_000 / columns.length), (start, end) => {
      for (let y = start; y < end; y++) this.compareRow(y + MARGIN_DOTS, rows[y], columns);
    });
    this.stacks.forgetChanges();
  }

  /** Mixes the stacks' noted changes into what the eye sees, or with a `way` of -1 takes them out again. */
  mixIn(way: 1 | -1): void {
    const { wanted, excess, topLight } = this;
    const { changes, changesLength } = this.stacks;
    const share = way / 4;
    for (let i = 0; i < changesLength; i += 3) {
      const dot = changes[i];
      const before = 3 * changes[i + 1];
      const after = 3 * changes[i + 2];
      if (before === after || wanted[dot] === OUTSIDE) continue;
      const at = 3 * this.cellOf(dot);
      excess[at] += share * (topLight[after] - topLight[before]);
      excess[at + 1] += share * (topLight[after + 1] - topLight[before + 1]);
      excess[at + 2] += share * (topLight[after + 2] - topLight[before + 2]);
    }
  }

  /** What the stacks' noted changes cost dot by dot, before the eye mixes them. No gain is worth baring the cloth. */
  costOfChanges(): number {
    const { wanted, topLayers } = this;
    const { changes, changesLength, bulkCost } = this.stacks;
    let cost = bulkCost;
    let bared = 0;
    for (let i = 0; i < changesLength; i += 3) {
      const before = topLayers[changes[i + 1]];
      const after = topLayers[changes[i + 2]];
      if (before === after) continue;
      const shade = wanted[changes[i]];
      bared += after < 0 ? 1 : before < 0 ? -1 : 0;
      cost += shade === OUTSIDE ? RIM_COST : this.costOfStreaks(shade, before, after);
    }
    return bared > 0 ? Infinity : cost;
  }

  /** The layer that shows at a dot, or -1 where the cloth is bare. */
  layerAt(dot: number): number {
    return this.topLayers[this.stacks.top[dot]];
  }

  /** How many times an error counts at a dot; zero off the subject. */
  emphasisAt(dot: number): number {
    const shade = this.wanted[dot];
    return shade === OUTSIDE ? 0 : this.canvas.table.emphases[shade];
  }

  /** The squared, weighted error that the eye sees at a dot, which it then looks at. */
  errorAt(dot: number): number {
    const shade = this.wanted[dot];
    if (shade === OUTSIDE) return 0;
    this.lookAt(dot);
    return errorOf(this.shadeFacts, shade, this.seenX, this.seenY, this.seenZ);
  }

  /** Call before asking what a dot would gain, unless the last one was in the same cell and nothing was laid since. */
  lookAt(dot: number): void {
    const { excess, width } = this;
    const down = 1.5 * width;
    const beside = BESIDE_SHARE;
    const own = 1 - 2 * beside;
    const centre = 3 * this.cellOf(dot);
    let x = 0;
    let y = 0;
    let z = 0;
    for (let at = centre - down; at <= centre + down; at += down) {
      const weight = at === centre ? own : beside;
      x += weight * (beside * (excess[at - 3] + excess[at + 3]) + own * excess[at]);
      y += weight * (beside * (excess[at - 2] + excess[at + 4]) + own * excess[at + 1]);
      z += weight * (beside * (excess[at - 1] + excess[at + 5]) + own * excess[at + 2]);
    }
    this.seenX = x;
    this.seenY = y;
    this.seenZ = z;
  }

  /** A bit for each layer whose own streak would not outweigh the mending of a dot's whole error. */
  hopefulLayers(dot: number, error: number): number {
    const { values, threadCount, emphases } = this.canvas.table;
    const shade = this.wanted[dot];
    const mostStreak = (error * emphases[shade] * emphases[shade]) / (THREAD_SHARE * SCRIBBLE);
    let bits = 0;
    for (let layer = 0, at = 4 * shade * threadCount + 3; layer < threadCount; layer++, at += 4)
      if (values[at] < mostStreak) bits |= 1 << layer;
    return bits;
  }

  /** About how much better the painting would look if a stitch of `layer` passed over a dot, in that block. */
  gainAt(dot: number, layer: number, block: number): number {
    const shade = this.wanted[dot];
    if (shade === OUTSIDE) return -OUTSIDE_COST;
    const top = this.stacks.top[dot];
    const shown = this.topLayers[top];
    const bulk = costOfPly(this.stacks.plies[dot]);
    if (shown === layer || top > block) return -bulk;
    const { topLight, layerLight, shadeFacts, seenX, seenY, seenZ } = this;
    const { values, threadCount, emphases } = this.canvas.table;
    const after = errorOf(
      shadeFacts,
      shade,
      seenX + THREAD_SHARE * (layerLight[3 * layer] - topLight[3 * top]),
      seenY + THREAD_SHARE * (layerLight[3 * layer + 1] - topLight[3 * top + 1]),
      seenZ + THREAD_SHARE * (layerLight[3 * layer + 2] - topLight[3 * top + 2]),
    );
    return (
      (errorOf(shadeFacts, shade, seenX, seenY, seenZ) - after) / THREAD_SHARE -
      this.costOfStreaks(shade, shown, layer) -
      (SCRIBBLE * values[4 * (shade * threadCount + layer) + 3]) / (emphases[shade] * emphases[shade]) -
      bulk
    );
  }

  /** The top left dot of a dot's cell. */
  cornerOf(dot: number): number {
    return (dot & ~1) - ((dot / this.width) & 1) * this.width;
  }

  private cellOf(dot: number): number {
    const row = (dot / this.width) | 0;
    return ((row >> 1) * this.width + dot - row * this.width) >> 1;
  }

  /** How much worse one dot of a shade looks by itself in one layer than in another. Either may be -1, the cloth. */
  private costOfStreaks(shade: number, before: number, after: number): number {
    const { values, threadCount, leastStreaks, emphases } = this.canvas.table;
    const streaks = 4 * shade * threadCount + 3;
    const bare = leastStreaks[shade] + BARE_COST;
    const more = (after < 0 ? bare : values[streaks + 4 * after]) - (before < 0 ? bare : values[streaks + 4 * before]);
    return FLATNESS * emphases[shade] * more;
  }

  private compareRow(y: number, pixelRow: number, columns: Int32Array): void {
    const { wanted, width, excess, topLight, shadeFacts } = this;
    const { top } = this.stacks;
    const { outline, picture, pixelMm } = this.canvas;
    const [levels, shades, from] = [outline.values, picture.values, pixelRow * outline.width];
    const leastLevel = levelOfDepth(RIM_MM / pixelMm);
    const firstDot = y * width + MARGIN_DOTS;
    const firstCell = this.cellOf(firstDot);
    const fields = SHADE_FIELDS;
    for (let x = 0, count = columns.length; x < count; x++) {
      const pixel = from + columns[x];
      if (levels[pixel] < leastLevel) continue;
      const shade = fields * (wanted[firstDot + x] = shades[pixel]);
      const thread = 3 * top[firstDot + x];
      const at = 3 * (firstCell + (x >> 1));
      excess[at] += (topLight[thread] - shadeFacts[shade]) / 4;
      excess[at + 1] += (topLight[thread + 1] - shadeFacts[shade + 1]) / 4;
      excess[at + 2] += (topLight[thread + 2] - shadeFacts[shade + 2]) / 4;
    }
  }
}
