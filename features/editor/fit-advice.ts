import {
  fitsHoop,
  fitToHoop,
  MIN_SCALE_PCT,
  sizeKeepingFit,
  smallestHoopFor,
  type DesignExtent,
  type Pose,
} from '@embroidery/engine/design';
import { machineById } from '@/features/machines/catalogue';
import type { MachineChoice } from '@/features/machines/types';

export interface FitAdvice {
  message: string;
  /** "Fit to hoop" first. Empty when nothing more can be done in this hoop. */
  remedies: { label: string; pose: Pose }[];
}

const WAY_LABELS = { centre: 'Centre it', turn: 'Turn it 90°' };

function tooLargeMessage(extent: DesignExtent, smallest: Pose, machineId: string): string {
  const { brand, hoops } = machineById(machineId);
  const hoop = smallestHoopFor(extent, smallest, hoops);
  const help = hoop ? `The smallest ${brand} hoop that holds it is ${hoop.name}.` : `No ${brand} hoop holds it.`;
  return `Too large for this hoop, even at ${MIN_SCALE_PCT}%. ${help}`;
}

/** What to say and offer when a design leaves the stitchable area; undefined while it is inside. */
export function fitAdvice(extent: DesignExtent, pose: Pose, { machineId, hoop }: MachineChoice): FitAdvice | undefined {
  if (fitsHoop(extent, pose, hoop)) return undefined;
  const fitted = fitToHoop(extent, pose.angleDeg, hoop);
  const keeping = sizeKeepingFit(extent, pose, hoop);
  const isFitted = pose.xMm === 0 && pose.yMm === 0 && pose.scalePct === fitted.scalePct;
  const isHopeless = !keeping && !fitsHoop(extent, fitted, hoop);
  return {
    message: isHopeless ? tooLargeMessage(extent, fitted, machineId) : 'The design is outside the stitchable area.',
    remedies: [
      ...(isFitted ? [] : [{ label: 'Fit to hoop', pose: fitted }]),
      ...(keeping ? [{ label: WAY_LABELS[keeping.way], pose: keeping.pose }] : []),
    ],
  };
}
