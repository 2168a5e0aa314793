import type { PictureStyle } from '../../design/choices';
import type { Picture } from '../../lib/raster/picture';
import type { Task } from '../../lib/tasks/task';
import { styleEvidence, type StyleEvidence } from './style-evidence';

const LEAST_CLEAR_SHARE = 0.02;
const LEAST_PAPER_SHARE = 0.36;
/** The darkest that paper comes out in a photograph, and that a page is on a screen. */
const LEAST_PAPER_LEVEL = 100;
const LEAST_PAGE_LEVEL = 232;
const LINE_ART_THIN_SHARE = 0.55;
const LEAST_HANDMADE = 0.55;
const MARKER_SHARE = 0.65;
/** Fewer pixels across than this show no photograph. */
const LEAST_PHOTO_PX = 24;
const LEAST_FLATNESS = 0.33;

/** Tells a logo, a drawing and a photo apart. It wants the picture with its background. */
export function* detectStyle(picture: Picture): Task<PictureStyle> {
  if (Math.min(picture.width, picture.height) < LEAST_PHOTO_PX) return 'logo';
  const evidence = yield* styleEvidence(picture);
  const isFlat = flatness(evidence) >= LEAST_FLATNESS;
  if (isDrawing(evidence, isFlat)) return 'drawing';
  return isFlat ? 'logo' : 'photo';
}

/** Designed pictures have few colours, no noise and little mild texture, and most have a plain background. */
function flatness({ concentrated, textured, noiseless, clear, hasEvenBackdrop }: StyleEvidence): number {
  const isIsolated = hasEvenBackdrop || clear >= LEAST_CLEAR_SHARE;
  return concentrated - 1.2 * textured + 0.2 * noiseless + (isIsolated ? 0.15 : -0.15);
}

function isDrawing(evidence: StyleEvidence, isFlat: boolean): boolean {
  const { paperRgb, clear, blank, thin, nearPaper, translucent, hasEvenBackdrop } = evidence;
  const isLineArt = thin >= LINE_ART_THIN_SHARE;
  // White or pale parts of a transparent picture are meant to be sewn, and would be lost with the paper.
  if (clear >= LEAST_CLEAR_SHARE) return isLineArt && blank < 0.1 * (1 - clear) && translucent < 0.1;
  if (blank < LEAST_PAPER_SHARE || paperRgb[1] < LEAST_PAPER_LEVEL) return false;
  // Pens leave thin marks and crayons let light through, while things in front of a pale wall do neither.
  const isHandmade = 1.5 * thin + translucent >= LEAST_HANDMADE;
  const isMarker = Math.min(nearPaper, evidence.concentrated) >= MARKER_SHARE;
  if (!hasEvenBackdrop) return isHandmade || isMarker;
  return Math.min(...paperRgb) >= LEAST_PAGE_LEVEL && (isLineArt || (isHandmade && !isFlat));
}
