import {
  CENTRED,
  DEFAULT_FABRIC,
  sewSettings,
  type Artwork,
  type Fabric,
  type Recipe,
  type ThreadSet,
} from '@embroidery/engine/design';
import { DEFAULT_THREAD_SET } from '@embroidery/engine/spools';
import { runJob } from './run-job';
import { writeDesign } from './write-design';

export interface SewOptions {
  output: string;
  fabric?: Fabric;
  chart?: ThreadSet;
  scale?: number;
  angle?: number;
}

/** Sews a Design of one Element, writes it, and prints what the app would show beside it. */
export async function sewDesign(artwork: Artwork, recipe: Recipe, options: SewOptions): Promise<void> {
  const { output, fabric = DEFAULT_FABRIC, scale: scalePct = 100, angle: angleDeg = 0 } = options;
  const pose = { ...CENTRED, scalePct, angleDeg };
  const settings = sewSettings({ fabric, threadSet: options.chart ?? DEFAULT_THREAD_SET }, { recipe, edits: [], pose });
  const { pattern, notes } = await runJob('sew', { artwork, settings });
  await writeDesign([{ pattern, position: pose }], output);
  for (const { message } of notes) console.error(`note: ${message}`);
}
