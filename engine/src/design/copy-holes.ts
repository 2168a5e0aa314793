import type { Pattern } from './pattern';

type Holes = Pick<Pattern, 'x' | 'y' | 'commands'>;

export function copyHoles(from: Holes, { start, end }: { start: number; end: number }, to: Holes, at: number): void {
  to.x.set(from.x.subarray(start, end), at);
  to.y.set(from.y.subarray(start, end), at);
  to.commands.set(from.commands.subarray(start, end), at);
}
