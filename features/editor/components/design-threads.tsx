import type { Thread } from '@embroidery/engine/design';
import { useMemo, type ReactElement } from 'react';
import { Banner } from '@/components/ui/banner';
import { useSewingDefaults } from '@/features/machines/stores/sewing-defaults';
import { ThreadList } from '@/features/threads/components/thread-list';
import { useEdit, useEditor } from '../stores/session-context';

export function DesignThreads(): ReactElement {
  const { threads, droppedThreads } = useEdit();
  const { pattern } = useEditor((state) => state.stitched);
  const change = useEditor((state) => state.change);
  const chartId = useSewingDefaults((store) => store.chartId);
  // A swap shows in the list at once, even while new stitches are on their way.
  const listed = useMemo(() => ({ ...pattern, threads }), [pattern, threads]);

  function swap(threadIndex: number, spool: Thread): void {
    change({ threads: threads.map((thread, index) => (index === threadIndex ? spool : thread)) });
  }

  return (
    <>
      {threads.some(({ isStandIn }) => isStandIn) && (
        <Banner message="This file holds no colours, so these are stand-ins. Swap each for the thread that you will use." />
      )}
      <ThreadList
        pattern={listed}
        droppedThreads={droppedThreads}
        chartId={chartId}
        onDroppedChange={(dropped) => change({ droppedThreads: dropped })}
        onSwap={swap}
      />
    </>
  );
}
