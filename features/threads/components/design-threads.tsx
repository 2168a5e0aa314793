import {
  rowsAhead,
  withRowChoice,
  type Element,
  type PartChoice,
  type Sewing,
  type SewnElement,
  type ThreadRow,
  type ThreadSet,
} from '@embroidery/engine/design';
import { hiddenRow, hiddenWarning, vanishesOn } from '@embroidery/engine/spools';
import Replace from 'lucide-react-native/icons/replace';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { SwitchRow } from '@/components/ui/row';
import { showNotice } from '@/components/ui/toast';
import { withoutSwap } from '../without-swap';
import { ClothColourPicker } from './cloth-colour-picker';
import { SpoolPicker } from './spool-picker';
import { ThreadList } from './thread-list';
import { ThreadSetRow } from './thread-set-row';

export interface DesignThreadsProps {
  sewing: Sewing;
  element: Element;
  /** The Element's latest stitches, which may be an edit behind. */
  sewn: SewnElement;
  /** One step of undo. */
  onChange: (change: { sewing?: Partial<Sewing>; element?: Element }) => void;
}

interface Swap {
  row: ThreadRow;
  againstRgb?: string;
}

/** An Element's threads, the set that they are chosen from, and the cloth. Prepare and the editor both show it. */
export function DesignThreads({ sewing, element, sewn, onChange }: DesignThreadsProps): ReactElement {
  const { threadSet, clothRgb } = sewing;
  const { recipe } = element;
  const [swap, setSwap] = useState<Swap>();
  const rows = rowsAhead(sewn, element.edits);
  const hidden = clothRgb ? hiddenRow({ rows, pattern: sewn.pattern }, clothRgb, element.edge) : undefined;

  const choose = (row: ThreadRow, choice: PartChoice): void =>
    onChange({ element: withRowChoice(element, row, choice) });
  const isLast = (row: ThreadRow): boolean => !rows.some((other) => other !== row && other.isSewn && !other.isEdge);
  const matching = (matchesThreads: boolean): Element =>
    recipe.kind === 'file' ? { ...element, recipe: { ...recipe, matchesThreads } } : element;
  // Stand-ins say nothing of the colours that were meant, so they are never turned into spools.
  const hasColours = rows.some(({ thread }) => !thread.isStandIn && !thread.appliqueStep);
  const chooseSet = (set: ThreadSet): void => onChange({ sewing: { threadSet: set }, element: matching(hasColours) });

  function toggle(row: ThreadRow): void {
    if (row.isSewn && isLast(row)) showNotice('At least one thread must stay');
    else if (!row.isBlended) choose(row, { isSewn: !row.isSewn });
    else choose(row, { isSewn: !row.isSewn, isCloth: !!clothRgb && vanishesOn(row.thread.rgb, clothRgb) });
  }

  const unswapped = swap && recipe.kind !== 'text' ? withoutSwap(element, swap.row) : undefined;
  return (
    <>
      <View>
        <ThreadSetRow threadSet={threadSet} onChange={chooseSet} />
        {recipe.kind === 'file' && threadSet.kind !== 'true' && hasColours && (
          <SwitchRow
            icon={Replace}
            label="Match to my threads"
            detail={recipe.matchesThreads ? 'Sewn from this set' : 'The file keeps its own colours'}
            isOn={!!recipe.matchesThreads}
            onChange={(isOn) => onChange({ element: matching(isOn) })}
          />
        )}
      </View>
      <ThreadList
        rows={rows}
        pattern={sewn.pattern}
        clothRgb={clothRgb}
        showsNearest={threadSet.kind === 'true'}
        onToggle={toggle}
        onSwap={(row) => setSwap({ row })}
      />
      {rows.some(({ thread }) => thread.isStandIn) && (
        <Banner message="This file holds no colours, so these are stand-ins. Swap each for the thread that you will use." />
      )}
      <ClothColourPicker clothRgb={clothRgb} onChange={(rgb) => onChange({ sewing: { clothRgb: rgb } })} />
      {hidden && (
        <Banner tone="notice" message={hiddenWarning(hidden)}>
          <Button label="Swap it" className="grow" onPress={() => setSwap({ row: hidden, againstRgb: clothRgb })} />
          {!isLast(hidden) && !hidden.isEdge && (
            <Button variant="soft" label="Let the cloth show" className="grow" onPress={() => toggle(hidden)} />
          )}
        </Banner>
      )}
      {swap && (
        <SpoolPicker
          threadSet={threadSet}
          current={swap.row.thread}
          againstRgb={swap.againstRgb}
          onPick={(spool) => choose(swap.row, { spool })}
          onReset={unswapped && (() => onChange({ element: unswapped }))}
          onClose={() => setSwap(undefined)}
        />
      )}
    </>
  );
}
