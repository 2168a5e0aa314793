import type { ChartId } from '../design/choices';
import { spoolKey } from '../design/same-spool';
import type { Thread } from '../design/thread';
import brother from './charts/brother-61.json';
import janome from './charts/janome-78.json';
import robisonAnton from './charts/robison-anton-rayon.json';
import sulky from './charts/sulky-rayon.json';
import { correctCast, type CastAnchor } from './correct-cast';

export interface ThreadChart {
  name: string;
  brand: string;
  /** Every spool, for choosing by hand. */
  threads: Thread[];
  /** The spools whose screen colour can be trusted, for matching. */
  matchable: Thread[];
}

interface ChartRow {
  code: string;
  name: string;
  rgb: string;
  formerRgb?: string;
  doubtful?: boolean;
}

const ROBISON_ANTON_CAST: CastAnchor[] = [
  { code: '2296', listedRgb: '#1c2630', trueRgb: '#000000' },
  { code: '2297', listedRgb: '#f5ebe0', trueRgb: '#fafafa' },
];

const formerRgbs = new Map<Thread, string>();
const byFormerKey = new Map<string, Thread>();

function chartOf(chartName: string, brand: string, rows: ChartRow[], cast: CastAnchor[] = []): ThreadChart {
  const threads = rows.map(({ code, name, rgb, formerRgb = rgb }) => {
    const thread = { code, name, rgb: correctCast(code, rgb, cast), brand };
    if (thread.rgb === formerRgb) return thread;
    formerRgbs.set(thread, formerRgb);
    byFormerKey.set(spoolKey({ ...thread, rgb: formerRgb }), thread);
    return thread;
  });
  return { name: chartName, brand, threads, matchable: threads.filter((_, index) => !rows[index].doubtful) };
}

export const THREAD_CHARTS = {
  brother: chartOf('Brother, Brothread or Simthread', 'Brother', brother),
  janome: chartOf('Janome polyester', 'Janome', janome),
  sulky: chartOf('Sulky rayon', 'Sulky', sulky),
  'robison-anton': chartOf('Robison-Anton rayon', 'Robison-Anton', robisonAnton, ROBISON_ANTON_CAST),
} satisfies Record<ChartId, ThreadChart>;

/** The matchable spools of every chart. */
export const CHART_SPOOLS = Object.values(THREAD_CHARTS).flatMap(({ matchable }) => matchable);

/** The colour that a chart's spool had before it was corrected. Saved designs still name the spool by it. */
export function formerRgb(spool: Thread): string | undefined {
  return formerRgbs.get(spool);
}

/** A saved thread as its chart lists it today, so that one spool is never two. */
export function asListedToday(thread: Thread): Thread {
  return byFormerKey.get(spoolKey(thread)) ?? thread;
}
