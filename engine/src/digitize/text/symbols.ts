import { convexHull } from '../../lib/geometry/convex-hull';
import { growRings, mergeRings, subtractRings } from '../../lib/geometry/merge-rings';
import type { Point } from '../../lib/geometry/point';
import type { Ring } from '../../lib/geometry/rings';

/** Symbols are drawn as tall as a capital of this height, centred on the origin, with y down. */
export const SYMBOL_SIZE = 100;
const OUTLINE_WIDTH = 11;
const OVAL_POINTS = 72;

function round(count: number, radiusAt: (index: number) => number, { x, y }: Point = { x: 0, y: 0 }): Point[] {
  return Array.from({ length: count }, (_, index) => {
    const angle = (2 * Math.PI * index) / count;
    return { x: x + radiusAt(index) * Math.sin(angle), y: y - radiusAt(index) * Math.cos(angle) };
  });
}

const ringOf = (points: Point[]): Ring => Float32Array.from(points.flatMap(({ x, y }) => [x, y]));

/** The shape that a band takes round some discs, each given as x, y and radius. */
function blob(...discs: number[][]): Ring {
  return convexHull(discs.flatMap(([x, y, radius]) => round(OVAL_POINTS, () => radius, { x, y })));
}

const bothSides = (draw: (side: number) => Ring): Ring[] => [draw(-1), draw(1)];
const outlined = (rings: Ring[]): Ring[] => subtractRings(rings, growRings(rings, -OUTLINE_WIDTH).flat()).flat();
const merged = (rings: Ring[]): Ring[] => mergeRings(rings).flat();
const spokes = <Spoke>(count: number, reach: number, draw: (x: number, y: number) => Spoke): Spoke[] =>
  round(count, () => reach).map(({ x, y }) => draw(x, y));

const heart = (): Ring[] => merged(bothSides((side) => blob([25 * side, -21, 29], [0, 47, 3])));
const star = (): Ring[] => [ringOf(round(10, (index) => (index % 2 ? 22 : 57), { x: 0, y: 4 }))];
const disc = (): Ring[] => [blob([0, 0, 40])];
const stalk = (): Ring => blob([0, 5, 3], [-13, 48, 2], [13, 48, 2]);
const snowArm = (x: number, y: number): Ring[] => [
  blob([x, y, 4], [0, 0, 4]),
  ...bothSides((side) => blob([0.58 * x, 0.58 * y, 3.5], [0.8 * x + 0.25 * side * y, 0.8 * y - 0.25 * side * x, 3.5])),
];

const SYMBOLS: [characters: string, draw: () => Ring[]][] = [
  ['♥❤❣💓💕💖💗💘💙💚💛💜💝💞🖤🤍🤎🧡🩷🩵🩶', heart],
  ['♡', () => outlined(heart())],
  ['★⭐🌟✪✭', star],
  ['☆✩', () => outlined(star())],
  ['✦✧✨', () => [ringOf(round(8, (index) => (index % 2 ? 17 : 52)))]],
  ['♦◆🔶🔷', () => [ringOf(round(4, (index) => (index % 2 ? 36 : 50)))]],
  ['●⚫🔴', disc],
  ['○⚪', () => outlined(disc())],
  ['•', () => [blob([0, 0, 14])]],
  ['♠', () => [...bothSides((side) => blob([21 * side, 10, 23], [0, -47, 3])), stalk()]],
  ['♣☘', () => [...[-24, 24].map((x) => blob([x, 11, 21], [0, 3, 5])), blob([0, -28, 22], [0, 3, 5]), stalk()]],
  ['✿❀🌸🌼', () => [...spokes(5, 36, (x, y) => blob([x, y + 3, 16], [0.7 * x, 0.7 * y + 3, 7])), blob([0, 3, 11])]],
  [
    '🐾',
    () => [
      blob([0, 14, 17], [-18, 35, 15], [18, 35, 15]),
      ...bothSides((side) => blob([17 * side, -37, 12], [16 * side, -27, 12])),
      ...bothSides((side) => blob([46 * side, -10, 11], [41 * side, -1, 11])),
    ],
  ],
  ['☾🌙', () => subtractRings([blob([0, 0, 50])], [blob([27, -10, 42])]).flat()],
  ['☀🌞', () => [blob([0, 0, 22]), ...spokes(8, 48, (x, y) => blob([x, y, 4.5], [0.76 * x, 0.76 * y, 4.5]))]],
  ['❄', () => spokes(6, 47, snowArm).flat()],
  ['♪🎵', () => [blob([-20, 35, 15], [-13, 32, 15]), blob([-3, 30, 5], [-3, -45, 5]), blob([0, -41, 8], [25, -17, 5])]],
  ['✝✞', () => [blob([0, -43, 7], [0, 43, 7]), blob([-26, -16, 7], [26, -16, 7])]],
  ['✓✔', () => [blob([-34, 8, 7], [-10, 42, 8]), blob([-10, 42, 8], [38, -43, 6])]],
  ['∞♾', () => bothSides((side) => blob([32 * side, 0, 28], [-side, 0, 6])).flatMap((loop) => outlined([loop]))],
];

const DRAWINGS = new Map(SYMBOLS.flatMap(([characters, draw]) => [...characters].map((one) => [one, draw] as const)));

/** Few fonts have hearts and stars, and an emoji font has no outlines to sew, so these stand in for them. */
export function hasSymbol(character: string): boolean {
  return DRAWINGS.has(character);
}

/** Rings to be filled by the non-zero rule. */
export function drawSymbol(character: string): Ring[] {
  return DRAWINGS.get(character)!();
}
