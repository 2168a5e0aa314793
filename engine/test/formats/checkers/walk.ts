// The checkers share nothing with the engine's readers. Each parses a file strictly, as the fussiest machine might,
// recomputes every count, length, offset, extent and checksum, and returns what would be sewn.

export interface Move {
  kind: 'stitch' | 'jump' | 'trim' | 'colour';
  dx: number;
  dy: number;
}

export interface SewnHole {
  x: number;
  y: number;
  block: number;
  isCutBefore: boolean;
}

export interface Checked {
  holes: SewnHole[];
  /** A palette index or `#rrggbb` for each block, where the format has colours. */
  colours?: (number | string)[];
}

export const move = (kind: Move['kind'], dx = 0, dy = 0): Move => ({ kind, dx: dx + 0, dy: dy + 0 });

/** Follows moves with y down. `isCut` is the machine's own rule for a run of jumps. */
export function walk(moves: Move[], isCut: (jumps: Move[]) => boolean = () => false) {
  const holes: SewnHole[] = [];
  let [x, y, block] = [0, 0, 0];
  let travel: Move[] = [];
  for (const each of moves) {
    x += each.dx;
    y += each.dy;
    if (each.kind === 'colour') block++;
    if (each.kind !== 'stitch') travel.push(each);
    else {
      const isCutBefore = holes.length === 0 || travel.some(({ kind }) => kind !== 'jump') || isCut(travel);
      holes.push({ x, y, block, isCutBefore });
      travel = [];
    }
  }
  return { holes, end: { x, y }, blockCount: block + 1, ...extentsOf(holes) };
}

export function extentsOf(holes: { x: number; y: number }[]) {
  const [xs, ys] = [holes.map(({ x }) => x).sort((a, b) => a - b), holes.map(({ y }) => y).sort((a, b) => a - b)];
  return { minX: xs[0], minY: ys[0], maxX: xs[xs.length - 1], maxY: ys[ys.length - 1] };
}

/** Negates without making -0, which `toEqual` tells from 0. */
export const minus = (value: number) => 0 - value;

export const repeat = <Item>(count: number, make: (index: number) => Item) =>
  Array.from({ length: count }, (_, index) => make(index));

/** Reads fields one after another. */
export function cursor(file: Buffer, start: number, order: 'LE' | 'BE' = 'LE') {
  const self = {
    at: start,
    take: (count: number) => file.subarray(self.at, (self.at += count)),
    u8: () => self.take(1)[0],
    u16: () => self.take(2)[`readUInt16${order}`](),
    i16: () => self.take(2)[`readInt16${order}`](),
    i32: () => self.take(4)[`readInt32${order}`](),
    hex: (count: number) => self.take(count).toString('hex'),
    text: (count: number) => self.take(count).toString('latin1'),
  };
  return self;
}
