import {
  rowsAhead,
  withRowChoice,
  type Artwork,
  type Element,
  type Sewing,
  type SewnElement,
} from '@embroidery/engine/design';
import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/banner';
import { ChartRow } from './chart-row';
import { ThreadList } from './thread-list';

export interface DesignThreadsProps {
  sewing: Sewing;
  element: Element;
  /** The Element's latest stitches, which may be an edit behind. */
  sewn: SewnElement;
  /** Gives the same object each time, so the engine can reuse its work on it. */
  openArtwork: () => Promise<Artwork>;
  /** One step of undo. */
  onChange: (change: { sewing?: Partial<Sewing>; element?: Element }) => void;
}

/** An Element's threads, and the set that they are chosen from. Prepare and the editor both show it. */
export function DesignThreads({ sewing, element, sewn, onChange }: DesignThreadsProps): ReactElement {
  const rows = rowsAhead(sewn, element.edits);
  const chartId = sewing.threadSet.kind === 'chart' ? sewing.threadSet.chartId : 'brother';
  return (
    <>
      {rows.some(({ thread }) => thread.isStandIn) && (
        <Banner message="This file holds no colours, so these are stand-ins. Swap each for the thread that you will use." />
      )}
      <ThreadList
        rows={rows}
        pattern={sewn.pattern}
        chartId={chartId}
        onChoose={(row, choice) => onChange({ element: withRowChoice(element, row, choice) })}
      />
      <ChartRow
        chartId={chartId}
        onChange={(id) => onChange({ sewing: { threadSet: { kind: 'chart', chartId: id } } })}
      />
    </>
  );
}
