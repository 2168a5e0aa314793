import { usePreventRemove } from '@react-navigation/native';
import Eraser from 'lucide-react-native/icons/eraser';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Segments } from '@/components/ui/segments';
import { Text } from '@/components/ui/text';
import type { Correcting } from '../hooks/use-correcting';
import { useEdit, useEditor } from '../stores/session-context';
import { PartControls } from './part-controls';
import { SpoolRow } from './spool-row';

const TOOLS = [
  { value: 'correct', label: 'Tap a part' },
  { value: 'pen', label: 'Pen' },
] as const;
const WIDTHS = [
  { value: 1.2, label: 'Fine' },
  { value: 2, label: 'Medium' },
  { value: 3.5, label: 'Bold' },
];

function PenControls({ pen, setPen }: Correcting): ReactElement {
  const { elements } = useEdit();
  const change = useEditor((state) => state.change);
  const clear = (): void => change({ elements: elements.map((element) => ({ ...element, marks: undefined })) });
  return (
    <View className="gap-2">
      <Segments
        label="Pen width"
        options={WIDTHS}
        value={pen.widthMm}
        onChange={(widthMm) => setPen({ ...pen, widthMm })}
      />
      <SpoolRow spool={pen.spool} onPick={(spool) => setPen({ ...pen, spool })} />
      <Text variant="hint">Inside a box, tap for a dot and drag for a line. Two fingers zoom.</Text>
      {elements.some(({ marks }) => marks) && (
        <Button icon={Eraser} variant="soft" label="Clear all pen marks" onPress={clear} />
      )}
    </View>
  );
}

export function CorrectionControls({ correcting }: { correcting: Correcting }): ReactElement {
  const { tool, picked } = correcting;
  return (
    <View className="gap-2">
      {tool === 'pen' && <PenControls {...correcting} />}
      {picked && <PartControls {...correcting} picked={picked} />}
      {tool === 'correct' && !picked && (
        <Text variant="hint" className="py-3">
          Tap the part to change, and pinch to get closer. Dashed parts are not sewn: tap one to bring it back.
        </Text>
      )}
    </View>
  );
}

/** The tools sit beside "Done", which leaves a short phone's sheet to the tapped Part. */
export function CorrectionFooter({ tool, setTool }: Pick<Correcting, 'tool' | 'setTool'>): ReactElement {
  const finish = (): void => setTool('place');
  // Back is "Done" too, since leaving the editor would end its undo.
  usePreventRemove(true, finish);
  return (
    <View className="flex-row gap-2">
      <View className="grow-[3]">
        <Segments label="Tool" options={TOOLS} value={tool} onChange={setTool} />
      </View>
      <Button label="Done" onPress={finish} className="grow" />
    </View>
  );
}
