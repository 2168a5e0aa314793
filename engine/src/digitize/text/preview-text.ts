import type { LetterWidths } from '../../design/artwork';
import type { Bounds } from '../../lib/geometry/bounds';
import type { Ring } from '../../lib/geometry/rings';
import { mapInTurns, type Task } from '../../lib/tasks/task';
import { digitizeText, type TextRequest } from './set-text';

/** In millimetres, before compensation. */
export interface TextPreview {
  /** To be filled by the even-odd rule. */
  svgPath: string;
  boundsMm: Bounds;
  letterWidths?: LetterWidths;
}

function svgRing(ring: Ring): string {
  return `M${Array.from(ring, (mm) => Math.round(100 * mm) / 100).join(' ')}Z`;
}

/** The very outlines that would be sewn, for drawing while the user types. */
export function* previewText(request: TextRequest): Task<TextPreview> {
  const { parts, frameMm, letterWidths } = yield* digitizeText(request);
  const paths = yield* mapInTurns(parts, ({ rings }) => rings.map(svgRing).join(''));
  return { svgPath: paths.join(''), boundsMm: frameMm, letterWidths };
}
