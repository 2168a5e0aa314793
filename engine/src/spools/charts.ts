import type { ChartId } from '../design/choices';
import type { Thread } from '../design/thread';
import brother from './charts/brother-61.json';
import janome from './charts/janome-78.json';
import robisonAnton from './charts/robison-anton-rayon.json';
import sulky from './charts/sulky-rayon.json';

export interface ThreadChart {
  name: string;
  /** Every spool, for choosing by hand. */
  threads: Thread[];
  /** The spools whose screen colour can be trusted, for matching. */
  matchable: Thread[];
}

interface ChartRow {
  code: string;
  name: string;
  rgb: string;
  doubtful?: boolean;
}

function chartOf(chartName: string, brand: string, rows: ChartRow[]): ThreadChart {
  const threads = rows.map(({ code, name, rgb }) => ({ code, name, rgb, brand }));
  return { name: chartName, threads, matchable: threads.filter((_, index) => !rows[index].doubtful) };
}

export const THREAD_CHARTS = {
  brother: chartOf('Brother, Brothread or Simthread', 'Brother', brother),
  janome: chartOf('Janome polyester', 'Janome', janome),
  sulky: chartOf('Sulky rayon', 'Sulky', sulky),
  'robison-anton': chartOf('Robison-Anton rayon', 'Robison-Anton', robisonAnton),
} satisfies Record<ChartId, ThreadChart>;

/** The matchable spools of every chart. */
export const CHART_SPOOLS = Object.values(THREAD_CHARTS).flatMap(({ matchable }) => matchable);
