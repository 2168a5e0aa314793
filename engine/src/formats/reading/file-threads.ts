import type { Pattern } from '../../design/pattern';
import { spoolIndices } from '../../design/same-spool';
import type { Thread } from '../../design/thread';
import { plainColourName } from '../../lib/colour/colour-name';
import { labOfHex } from '../../lib/colour/lab';
import { PEC_THREADS } from '../pes/pes-layout';
import type { FileColour } from './format-reader';

const LONGEST_LABEL = 60;
// Nothing, a number, or the colour's own value.
const NOT_A_NAME = /^(\d*|#[0-9a-f]{6}|RGB\(.*)$/i;

// Brother's colours, so that PES keeps them exactly: the clearest first, then the rest but for white.
const CLEAREST = [2, 5, 13, 56, 7, 37, 41, 30, 20, 49, 6, 45, 1, 43, 28, 3].map((index) => PEC_THREADS[index - 1]);
const STAND_INS = [...new Set([...CLEAREST, ...PEC_THREADS])].filter(({ rgb }) => labOfHex(rgb)[0] < 92);

function tidy(label = ''): string {
  return label
    .replace(/[^ -~\u00a0-\uffff]/g, '')
    .trim()
    .slice(0, LONGEST_LABEL);
}

function threadOf({ rgb, name, code, brand, appliqueStep }: FileColour): Thread {
  const thread = { rgb, name: tidy(name), code: tidy(code), brand: tidy(brand), ...(appliqueStep && { appliqueStep }) };
  if (NOT_A_NAME.test(thread.name)) thread.name = plainColourName(labOfHex(rgb));
  return thread;
}

/** Blocks of one spool share a thread. A block without a colour gets a stand-in of its own. */
export function fileThreads(blockColours: (FileColour | undefined)[]): Pick<Pattern, 'threads' | 'blockThreads'> {
  const inFile = new Set(blockColours.map((colour) => colour?.rgb));
  const unused = STAND_INS.filter(({ rgb }) => !inFile.has(rgb));
  const standIns = unused.length > 1 ? unused : STAND_INS;
  const { threads, indices } = spoolIndices(
    blockColours.map((colour, block) => {
      if (colour) return threadOf(colour);
      const { rgb } = standIns[block % standIns.length];
      return { rgb, name: `Colour ${block + 1}`, code: '', brand: '', isStandIn: true };
    }),
  );
  return { threads, blockThreads: indices };
}
