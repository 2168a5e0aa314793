import type { LeftOutReason } from '../../design/choices';

/**
 * A lifted drawing is a Picture as it would look on white, whose alpha says what each pixel was taken for. What is
 * left out has an alpha too low to see or to count as subject, so it passes through crops and touch-ups unharmed.
 */
export const Mark = {
  Nothing: 0,
  Paper: 1,
  Shadow: 2,
  Ruling: 3,
  Speck: 4,
  /** Something that reaches in from around the sheet, such as a binding or a finger. */
  Surroundings: 5,
  /** Ink that the user asked for. */
  Kept: 254,
  Ink: 255,
} as const;

/** Something on the paper, whether it is sewn or not. */
export function isMark(code: number): boolean {
  return code > Mark.Shadow;
}

export const REASON_OF_MARK = new Map<number, LeftOutReason>([
  [Mark.Paper, 'paper'],
  [Mark.Shadow, 'shadow'],
  [Mark.Ruling, 'ruling'],
  [Mark.Speck, 'speck'],
  [Mark.Surroundings, 'ground'],
]);
