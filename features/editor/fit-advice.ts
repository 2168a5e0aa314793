import {
  allFit,
  fitToHoop,
  groupBox,
  sizeKeepingFit,
  smallestHoopFor,
  type Box,
  type Pattern,
} from '@embroidery/engine/design';
import { machineById } from '@/features/machines/catalogue';
import type { MachineChoice } from '@/features/machines/types';
import { fitProblem, type FitProblem } from '@/features/projects/fit-problem';
import { isSameData } from '@/utils/same-data';

export interface FitAdvice extends FitProblem {
  /** "Fit to hoop" first. Empty when nothing more can be done in this hoop. */
  remedies: { label: string; boxes: Box[] }[];
}

const WAY_LABELS = { centre: 'Centre it', turn: 'Turn it 90°' };

function tooLargeMessage(boxes: Box[], smallest: Box[], machineId: string): string {
  const { brand, hoops } = machineById(machineId);
  const hoop = smallestHoopFor(boxes, hoops);
  const size = `at ${groupBox(boxes).pose.scalePct}%`;
  const help = hoop
    ? `The smallest ${brand} hoop that holds it ${size} is ${hoop.name}.`
    : `No ${brand} hoop holds it ${size}.`;
  return `Too large for this hoop, even at ${groupBox(smallest).pose.scalePct}%. ${help}`;
}

/** What to say and offer when a design leaves the stitchable area; undefined while it is inside. */
export function fitAdvice(boxes: Box[], { machineId, hoop }: MachineChoice, placed?: Pattern): FitAdvice | undefined {
  const problem = fitProblem(boxes, hoop, placed);
  if (!problem) return undefined;
  const fitted = fitToHoop(boxes, hoop);
  const keeping = sizeKeepingFit(boxes, hoop);
  const isHopeless = !keeping && !allFit(fitted, hoop);
  return {
    ...problem,
    message: isHopeless ? tooLargeMessage(boxes, fitted, machineId) : problem.message,
    remedies: [
      ...(isSameData(fitted, boxes) ? [] : [{ label: 'Fit to hoop', boxes: fitted }]),
      ...(keeping ? [{ label: WAY_LABELS[keeping.way], boxes: keeping.boxes }] : []),
    ],
  };
}
