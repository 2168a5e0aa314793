import { levelOfDepth } from '../../../design/painting-outline';
import { inChunks, type Task } from '../../../lib/tasks/task';
import { lightOf, shadeLab } from '../../../spools/blends/blend-table';
import type { Block, Canvas } from '../canvas';

/** The view shows one thread in each dot. The eye mixes a cell, which is two dots each way, with the eight around it. */
export const DOT_MM = 0.125;
/** Clear dots on each side, so that a stitch may be tried from anywhere unchecked. */
export const MARGIN_DOTS = 32;
/** Narrower than thread lies, so that the view shows the slits that rounding and the cloth's pull may open. */
const THREAD_MM = 0.23;
/** The share of a cell's mixed colour that one thread through it makes. */
const THREAD_SHARE = 0.45;
/** The cloth's colour is not known here. A pale one is the worst case, since it glares through dark thread. */
const CLOTH_LIGHTNESS = 75;
/** What a bare dot costs over and above its colour, in squared colour error. */
const BARE_COST = 30;
/** The silhouette is the lanes' work: later stitches stay this far inside it, and pay this much for each dot beyond. */
const RIM_MM = 0.15;
const OUTSIDE_COST = 30_000;
const OUTSIDE = 0xffff;
/** How much a dot's own streak counts beside the mixed error. More makes flatter, crisper shapes. */
const FLATNESS = 0.3;
/** Past this, an error's cost grows only in step with it, so that one glint does not outbid a whole eye. */
const GLARING = 40;
/** Light and dark draw a likeness, and a poor thread set cannot mend colour anyway, so that counts only this much. */
const TINT_SHARE = 0.85;
/** A lone stitch of a thread that only blends to the right colour looks like a scribble, so its streak counts extra. */
const SCRIBBLE = 7;
/** Each thread on a dot beyond this many costs more than the last: about six would break a needle. */
const EASY_PLIES = 3;
const PLY_COST = 20;

// CIELAB's cube root as a table, for light from -1 to 2.
const CURVE_STEPS = 2048;
const CURVE = Float32Array.from({ length: 3 * CURVE_STEPS + 2 }, (_, step) => {
  const light = Math.max(-0.002, step / CURVE_STEPS - 1);
  return light > 0.008856 ? Math.cbrt(light) : 7.787 * light + 16 / 116;
});
/** For each shade: its X, Y and Z, their cube roots, its emphasis, and the weight of squared errors in colour. */
const SHADE_FIELDS = 8;

/** The canvas's millimetres at the middle of a column or row of dots. */
export function mmOfDots(dots: number): number {
  return (dots + 0.5 - MARGIN_DOTS) * DOT_MM;
}

/** Stitches in one layer's thread: either last of all, or in the layer's own block, under the darker ones. */
export interface Pass {
  layer: number;
  isLast: boolean;
  widthMm: number;
}

/** A simulation of the sewn painting beside its photo. Places are in dots, and a dot is named by its index. */
export class SewnView {
  readonly width: number;
  readonly height: number;
  /** For each dot, one more than the layer on top, or zero where the cloth is bare. */
  readonly top: Uint8Array;
  /** For each dot, how many threads lie on it. */
  readonly plies: Uint8Array;
  /** For each dot, the shade that the photo has there. */
  private readonly wanted: Uint16Array;
  /** For each cell: how much more X, Y and Z is sewn than wanted, and whether that is up to date. */
  private readonly excess: Float32Array;
  private readonly isFresh: Uint8Array;
  private readonly threadLight: Float32Array;
  private readonly shadeFacts: Float32Array;
  /** The excess that the eye sees at the cell last looked at. */
  private seenX = 0;
  private seenY = 0;
  private seenZ = 0;

  constructor(private readonly canvas: Canvas) {
    const { outline, pixelMm, threadLabs, table } = canvas;
    const dotsOver = (px: number): number => 2 * (Math.ceil((px * pixelMm) / DOT_MM / 2) + MARGIN_DOTS);
    this.width = dotsOver(outline.width);
    this.height = dotsOver(outline.height);
    const dots = this.width * this.height;
    this.top = new Uint8Array(dots);
    this.plies = new Uint8Array(dots);
    this.wanted = new Uint16Array(dots).fill(OUTSIDE);
    this.excess = new Float32Array((3 * dots) / 4);
    this.isFresh = new Uint8Array(dots / 4);
    this.threadLight = Float32Array.from([lightOf([CLOTH_LIGHTNESS, 0, 0]), ...threadLabs.map(lightOf)].flat());
    this.shadeFacts = new Float32Array(SHADE_FIELDS * table.emphases.length);
  }

  /** Call once, with what is sewn so far. */
  *show(blocks: Block[]): Task<void> {
    const { outline, pixelMm, table } = this.canvas;
    yield* inChunks(table.emphases.length, 1024, (start, end) => this.describeShades(start, end));
    const pixelsUnder = (px: number): Int32Array =>
      new Int32Array(Math.floor((px * pixelMm) / DOT_MM)).map((_, dot) => ((dot + 0.5) * DOT_MM) / pixelMm);
    const [columns, rows] = [pixelsUnder(outline.width), pixelsUnder(outline.height)];
    yield* inChunks(rows.length, Math.ceil(50_000 / columns.length), (start, end) => {
      for (let y = start; y < end; y++) this.copyRow(y, rows, columns);
    });
    for (const { layer, runs } of blocks) {
      const pass = { layer, isLast: true, widthMm: THREAD_MM };
      for (const holes of runs) {
        const at = holes.map((mm) => mm / DOT_MM + MARGIN_DOTS);
        yield* inChunks(at.length - 2, 1024, (start, end) => {
          for (let i = start; i < end; i += 2) this.lay(at[i], at[i + 1], at[i + 2], at[i + 3], pass);
        });
      }
    }
  }

  /** Lays one stitch. `covered` collects each dot that it crosses, then what that dot showed. */
  lay(x0: number, y0: number, x1: number, y1: number, { layer, isLast, widthMm }: Pass, covered?: number[]): void {
    const { top, plies, width } = this;
    // It goes dot by dot along the longer axis, and fills a short span across.
    const isLevel = (x1 - x0) * (x1 - x0) > (y1 - y0) * (y1 - y0);
    const from = isLevel ? x0 : y0;
    const to = isLevel ? x1 : y1;
    if (from === to) return;
    const slope = (isLevel ? y1 - y0 : x1 - x0) / (to - from);
    const span = (widthMm / DOT_MM) * Math.sqrt(1 + slope * slope);
    const alongStep = isLevel ? 1 : width;
    const acrossStep = isLevel ? width : 1;
    const first = ((from < to ? from : to) + 0.5) | 0;
    const end = (((from < to ? to : from) + 0.5) | 0) * alongStep;
    const shown = layer + 1;
    let low = (isLevel ? y0 : x0) + (first + 0.5 - from) * slope - span / 2 + 0.5;
    for (let line = first * alongStep; line < end; line += alongStep, low += slope) {
      const stop = line + ((low + span) | 0) * acrossStep;
      for (let dot = line + (low | 0) * acrossStep; dot < stop; dot += acrossStep) {
        if (covered !== undefined) covered.push(dot, top[dot]);
        if (isLast || top[dot] < shown) top[dot] = shown;
        plies[dot]++;
      }
    }
  }

  /** Call for each dot of `top` that has changed since the view was first looked at. Says whether its cell had been seen. */
  touch(dot: number): boolean {
    const cell = this.cellOf(dot);
    const wasFresh = this.isFresh[cell] !== 0;
    this.isFresh[cell] = 0;
    return wasFresh;
  }

  /** How many times an error counts at a dot; zero off the subject. */
  emphasisAt(dot: number): number {
    const shade = this.wanted[dot];
    return shade === OUTSIDE ? 0 : this.canvas.table.emphases[shade];
  }

  /** Call before asking about a dot, unless the last one was in the same cell and nothing was laid since. */
  lookAt(dot: number): void {
    const { excess, isFresh } = this;
    const columns = this.width >> 1;
    const centre = this.cellOf(dot);
    let x = 0;
    let y = 0;
    let z = 0;
    for (let row = centre - columns; row <= centre + columns; row += columns) {
      if (isFresh[row - 1] === 0) this.refresh(row - 1);
      if (isFresh[row] === 0) this.refresh(row);
      if (isFresh[row + 1] === 0) this.refresh(row + 1);
      const at = 3 * row;
      const weight = row === centre ? 0.1375 : 0.075;
      x += weight * (excess[at - 3] + 1.5 * excess[at] + excess[at + 3]);
      y += weight * (excess[at - 2] + 1.5 * excess[at + 1] + excess[at + 4]);
      z += weight * (excess[at - 1] + 1.5 * excess[at + 2] + excess[at + 5]);
    }
    this.seenX = x;
    this.seenY = y;
    this.seenZ = z;
  }

  /** The squared, weighted error that the eye sees at a dot of the subject. */
  errorAt(dot: number): number {
    return this.errorOf(this.wanted[dot], this.seenX, this.seenY, this.seenZ);
  }

  /** A bit for each layer whose own streak would not outweigh the mending of a dot's whole error. */
  hopefulLayers(dot: number): number {
    const { values, threadCount, emphases } = this.canvas.table;
    const shade = this.wanted[dot];
    const mostStreak = (this.errorAt(dot) * emphases[shade] * emphases[shade]) / (THREAD_SHARE * SCRIBBLE);
    let bits = 0;
    for (let layer = 0, at = 4 * shade * threadCount + 3; layer < threadCount; layer++, at += 4)
      if (values[at] < mostStreak) bits |= 1 << layer;
    return bits;
  }

  /** How much better the painting would look if a stitch of `layer` passed over a dot. */
  gainAt(dot: number, layer: number, isLast: boolean): number {
    const shade = this.wanted[dot];
    if (shade === OUTSIDE) return -OUTSIDE_COST;
    const shown = this.top[dot];
    const bulk = this.plies[dot] > EASY_PLIES ? PLY_COST * (this.plies[dot] - EASY_PLIES) ** 2 : 0;
    if (shown === layer + 1 || (shown > layer && !isLast)) return -bulk;
    const { threadLight, seenX, seenY, seenZ } = this;
    const { values, threadCount, leastStreaks, emphases } = this.canvas.table;
    const now = 3 * shown;
    const then = 3 * layer + 3;
    const after = this.errorOf(
      shade,
      seenX + THREAD_SHARE * (threadLight[then] - threadLight[now]),
      seenY + THREAD_SHARE * (threadLight[then + 1] - threadLight[now + 1]),
      seenZ + THREAD_SHARE * (threadLight[then + 2] - threadLight[now + 2]),
    );
    const streaks = 4 * shade * threadCount + 3;
    const streakNow = shown === 0 ? leastStreaks[shade] + BARE_COST : values[streaks + 4 * (shown - 1)];
    return (
      (this.errorOf(shade, seenX, seenY, seenZ) - after) / THREAD_SHARE +
      FLATNESS * emphases[shade] * (streakNow - values[streaks + 4 * layer]) -
      (SCRIBBLE * values[streaks + 4 * layer]) / (emphases[shade] * emphases[shade]) -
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

  private errorOf(shade: number, excessX: number, excessY: number, excessZ: number): number {
    const facts = this.shadeFacts;
    const curve = CURVE;
    const steps = CURVE_STEPS;
    const at = SHADE_FIELDS * shade;
    const x = curve[((facts[at] + excessX + 1) * steps) | 0] - facts[at + 3];
    const y = curve[((facts[at + 1] + excessY + 1) * steps) | 0] - facts[at + 4];
    const z = curve[((facts[at + 2] + excessZ + 1) * steps) | 0] - facts[at + 5];
    const a = 500 * (x - y);
    const b = 200 * (y - z);
    const squared = 116 * 116 * y * y + facts[at + 7] * (a * a + b * b);
    return (facts[at + 6] * squared) / Math.sqrt(1 + squared / (GLARING * GLARING));
  }

  private refresh(cell: number): void {
    const { top, wanted, width, threadLight, shadeFacts, excess } = this;
    const corner = 2 * cell + (((2 * cell) / width) | 0) * width;
    let x = 0;
    let y = 0;
    let z = 0;
    for (let quarter = 0; quarter < 4; quarter++) {
      const dot = corner + (quarter >> 1) * width + (quarter & 1);
      if (wanted[dot] === OUTSIDE) continue;
      const thread = 3 * top[dot];
      const shade = SHADE_FIELDS * wanted[dot];
      x += threadLight[thread] - shadeFacts[shade];
      y += threadLight[thread + 1] - shadeFacts[shade + 1];
      z += threadLight[thread + 2] - shadeFacts[shade + 2];
    }
    excess[3 * cell] = x / 4;
    excess[3 * cell + 1] = y / 4;
    excess[3 * cell + 2] = z / 4;
    this.isFresh[cell] = 1;
  }

  private describeShades(start: number, end: number): void {
    const { shadeList, table } = this.canvas;
    for (let shade = start, at = SHADE_FIELDS * start; shade < end; shade++, at += SHADE_FIELDS) {
      const lab = shadeLab(shadeList, shade);
      lightOf(lab).forEach((light, axis) => {
        this.shadeFacts[at + axis] = light;
        this.shadeFacts[at + 3 + axis] = CURVE[((light + 1) * CURVE_STEPS) | 0];
      });
      // As in CIEDE2000, the eye forgives more in a vivid colour.
      const forgiveness = 1 + 0.03 * Math.sqrt(lab[1] * lab[1] + lab[2] * lab[2]);
      this.shadeFacts[at + 6] = table.emphases[shade];
      this.shadeFacts[at + 7] = TINT_SHARE / (forgiveness * forgiveness);
    }
  }

  private copyRow(y: number, rows: Int32Array, columns: Int32Array): void {
    const { wanted, width } = this;
    const { outline, picture, pixelMm } = this.canvas;
    const to = (y + MARGIN_DOTS) * width + MARGIN_DOTS;
    if (rows[y] === rows[y - 1]) {
      wanted.copyWithin(to, to - width, to - width + columns.length);
      return;
    }
    const [levels, shades, from] = [outline.values, picture.values, rows[y] * outline.width];
    const leastLevel = levelOfDepth(RIM_MM / pixelMm);
    for (let x = 0, count = columns.length; x < count; x++) {
      const pixel = from + columns[x];
      if (levels[pixel] >= leastLevel) wanted[to + x] = shades[pixel];
    }
  }
}
