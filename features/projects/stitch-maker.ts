import type { Artwork, SewnElement, SewSettings } from '@embroidery/engine/design';
import type { RunOptions } from '@embroidery/engine/lib';
import { runJob } from '@/services/engine';
import { dataKey } from '@/utils/same-data';
import { openAttachment, updateProject } from './repository';
import { DamagedProjectError } from './storage/errors';

/** Enough for undo and redo to be instant, and few enough to hold at the largest size. */
const REMEMBERED_STITCHINGS = 4;

/** One Element's Parts and stitches, each read or made when first needed. */
export interface StitchMaker {
  artwork: () => Promise<Artwork>;
  /** The stitches as they were saved when it was opened. Undefined if their file is damaged. */
  opened: () => Promise<SewnElement | undefined>;
  /** Those that it was opened with are never made anew, so undo restores them exactly and an update alters nothing. */
  sew: (settings: SewSettings, options?: RunOptions) => Promise<SewnElement>;
}

/** What Prepare has just made. The editor takes it from here, and the engine still knows these very objects. */
let handedOver: { elementId: string; artwork: Artwork; sewn: SewnElement } | undefined;

export function handOver(made: NonNullable<typeof handedOver>): void {
  handedOver = made;
}

function undefinedIfDamaged(error: unknown): undefined {
  if (!(error instanceof DamagedProjectError)) throw error;
}

export function createStitchMaker(projectId: string, elementId: string): StitchMaker {
  const fresh = handedOver?.elementId === elementId ? handedOver : undefined;
  if (fresh) handedOver = undefined;
  const read = <Kind extends 'artwork' | 'stitches'>(kind: Kind) =>
    openAttachment(projectId, kind, ({ holdings }) => holdings[elementId]);
  const recent = new Map<string, SewnElement>();
  let artwork = fresh?.artwork;
  let opening: Promise<SewnElement | undefined> | undefined = fresh && Promise.resolve(fresh.sewn);

  const maker: StitchMaker = {
    artwork: async () => (artwork ??= await read('artwork')),
    opened: () => (opening ??= read('stitches').catch(undefinedIfDamaged)),
    async sew(settings, options) {
      const key = dataKey(settings);
      const opened = await maker.opened();
      if (opened && dataKey(opened.settings) === key) return opened;
      const sewn = recent.get(key) ?? (await runJob('sew', { artwork: await maker.artwork(), settings }, options));
      recent.set(key, sewn);
      if (recent.size > REMEMBERED_STITCHINGS) recent.delete([...recent.keys()][0]);
      return sewn;
    },
  };
  return maker;
}

/** It gives up quietly if the disk is full: stitches can be made again, and that must not hold up an export. */
export async function keepStitches(projectId: string, elementId: string, stitches: SewnElement): Promise<void> {
  await updateProject(
    projectId,
    ({ holdings }, names) => ({
      holdings: holdings[elementId] ? { ...holdings, [elementId]: { ...holdings[elementId], ...names } } : holdings,
    }),
    { stitches },
  ).catch(() => undefined);
}
