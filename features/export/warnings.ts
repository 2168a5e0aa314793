import { withEdgeBox, type Pattern } from '@embroidery/engine/design';
import type { FileOffset } from '@embroidery/engine/formats';
import { machineById } from '@/features/machines/catalogue';
import type { Machine } from '@/features/machines/types';
import type { StitchedProject } from '@/features/projects/design';
import { fitProblem } from '@/features/projects/fit-problem';
import { formatCount, formatDecimal } from '@/utils/format';

/** Less than this is rounding, and finer than anyone hoops a cloth. */
const LEAST_OFFSET_MM = 0.5;

function modelLimits(pattern: Pattern, { brand, limits }: Machine): string[] {
  const stitches = pattern.x.length;
  const colourChanges = pattern.blockThreads.length - 1;
  return limits.flatMap(({ models, maxStitches = Infinity, maxColorChanges = Infinity }) => {
    const exceeded = [
      stitches > maxStitches && formatCount(maxStitches, 'stitch', 'stitches'),
      colourChanges > maxColorChanges && formatCount(maxColorChanges, 'colour change'),
    ].filter(Boolean);
    const message = `Too much for some ${brand} machines (${models}): they take at most ${exceeded.join(' and ')}.`;
    return exceeded.length > 0 ? [message] : [];
  });
}

/** The limits of the hoop and of the brand's models that the design is past, in any format. */
export function machineWarnings({ project, elements, placed }: Omit<StitchedProject, 'fileNotes'>): string[] {
  const misfit = fitProblem(withEdgeBox(elements, project.design.edge), project.design.hoop, placed);
  return [
    ...(misfit ? [`${misfit.message} ${misfit.risk}`] : []),
    ...modelLimits(placed, machineById(project.machineId)),
  ];
}

/** Where the design lies in the hoop, in words, since many machines re-centre a file. Undefined when it is centred. */
export function offsetAdvice({ offsetMm, keepsOffset }: FileOffset): string | undefined {
  const parts = [
    Math.abs(offsetMm.x) >= LEAST_OFFSET_MM &&
      `${formatDecimal(Math.abs(offsetMm.x))} mm ${offsetMm.x < 0 ? 'left' : 'right'}`,
    Math.abs(offsetMm.y) >= LEAST_OFFSET_MM &&
      `${formatDecimal(Math.abs(offsetMm.y))} mm ${offsetMm.y < 0 ? 'up' : 'down'}`,
  ].filter(Boolean);
  if (parts.length === 0) return undefined;
  const move = parts.join(' and ');
  return keepsOffset
    ? `The design lies ${move} from the hoop’s centre. If your machine centres it on loading, move it by that much.`
    : `This file is written centred. To sew it where you placed it, move it ${move} on the machine.`;
}
