import { allFit, patternBounds, type Box, type HoopField, type Pattern } from '@embroidery/engine/design';
import { liesInHoop } from '@embroidery/engine/formats';

export interface FitProblem {
  message: string;
  /** What may happen if it is sewn as it is. */
  risk: string;
}

/** What the editor and Export both say of a design that fails the fit rule. `placed` is its stitches, where known. */
export function fitProblem(boxes: Box[], hoop: HoopField, placed?: Pattern): FitProblem | undefined {
  if (allFit(boxes, hoop)) return undefined;
  if (placed && liesInHoop(placed, patternBounds(placed), hoop)) {
    return {
      message: 'Every stitch is inside, but the empty corners of the design’s box are outside the stitchable area.',
      risk: 'A machine that checks the box may refuse the file.',
    };
  }
  return {
    message: 'The design is outside the stitchable area.',
    risk: 'The machine may refuse the file, or the needle may strike the frame.',
  };
}
