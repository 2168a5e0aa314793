import {
  CENTRED,
  DEFAULT_FABRIC,
  placePattern,
  sewSettings,
  type Artwork,
  type EdgeKind,
  type Fabric,
  type Recipe,
  type ThreadSet,
} from '@embroidery/engine/design';
import { sew } from '@embroidery/engine/jobs';
import { DEFAULT_THREAD_SET, hiddenRow, hiddenWarning } from '@embroidery/engine/spools';
import { runJob } from './run-job';
import { writeDesign } from './write-design';

export interface SewOptions {
  output: string;
  fabric?: Fabric;
  cloth?: string;
  chart?: ThreadSet;
  edge?: EdgeKind;
  scale?: number;
  angle?: number;
}

/** Sews a Design of one Element, writes it, and prints what the app would show beside it. */
export async function sewDesign(artwork: Artwork, recipe: Recipe, options: SewOptions): Promise<void> {
  const { output, fabric = DEFAULT_FABRIC, scale: scalePct = 100, angle: angleDeg = 0 } = options;
  const pose = { ...CENTRED, scalePct, angleDeg };
  const edge = options.edge && { kind: options.edge };
  const design = { fabric, clothRgb: options.cloth, threadSet: options.chart ?? DEFAULT_THREAD_SET };
  const settings = sewSettings(design, { recipe, edits: [], pose, edge });
  const { pattern, rows, notes } = await runJob(sew({ artwork, settings }));
  await writeDesign(placePattern(pattern, pose), output);
  for (const { message } of notes) console.error(`note: ${message}`);
  const hidden = options.cloth && hiddenRow({ rows, pattern }, options.cloth, edge);
  if (hidden) console.error(`note: ${hiddenWarning(hidden)}`);
}
