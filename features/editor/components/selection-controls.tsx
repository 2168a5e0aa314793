import { withElement } from '@embroidery/engine/design';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import { FabricPicker } from '@/features/machines/components/fabric-picker';
import { UnappliedEdits } from '@/features/projects/components/unapplied-edits';
import { DesignThreads } from '@/features/threads/components/design-threads';
import { useEdit, useEditor, useSelection } from '../stores/session-context';
import type { Stitched } from '../types';
import { ElementEdge, SharedEdge } from './edge-picker';
import { ElementActions } from './element-actions';
import { ProjectLinks } from './project-links';
import { QuickMoves } from './quick-moves';

function ElementThreads({ element, sewn }: Stitched): ReactElement {
  const edit = useEdit();
  const change = useEditor((state) => state.change);
  const changeElement = useEditor((state) => state.changeElement);
  return (
    <>
      <UnappliedEdits element={element} sewn={sewn} onChange={changeElement} />
      <DesignThreads
        sewing={edit}
        element={element}
        sewn={sewn}
        onChange={({ sewing, element: changed = element }) => change({ ...withElement(edit, changed), ...sewing })}
      />
    </>
  );
}

/** What the sheet holds under the fields: for the selected Element, or for the whole design. */
export function SelectionControls({ onCorrect }: { onCorrect: () => void }): ReactElement {
  const { fabric, elements, edge } = useEdit();
  const selection = useSelection();
  const change = useEditor((state) => state.change);
  const only = selection.length === 1 ? selection[0] : undefined;
  return (
    <>
      <View className="gap-2">
        <QuickMoves />
        {only && <ElementActions element={only.element} />}
      </View>
      <FabricPicker
        fabric={fabric}
        isAdviceOnly={elements.every(({ recipe }) => recipe.kind === 'file')}
        onChange={(chosen) => change({ fabric: chosen })}
      />
      <ProjectLinks element={only?.element} onCorrect={onCorrect} />
      {only && <ElementEdge element={only.element} />}
      {selection.length === elements.length && (edge || !only) && <SharedEdge />}
      {only ? (
        <ElementThreads key={only.element.id} {...only} />
      ) : (
        <Text variant="hint">Tap a picture, text or file for its threads, or an edge of its own.</Text>
      )}
    </>
  );
}
