import type { SubjectEdits } from '@embroidery/engine/jobs';
import { usePreventRemove } from '@react-navigation/native';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Header } from '@/components/layout/header';
import { SafePage } from '@/components/layout/safe-page';
import { Button, IconButton } from '@/components/ui/button';
import { Segments } from '@/components/ui/segments';
import { Text } from '@/components/ui/text';
import type { PictureRecipe } from '@/features/projects/types';
import { useCutOut } from '../hooks/use-cut-out';
import type { PictureSteps } from '../picture-steps';
import { SourceCanvas } from './source-canvas';
import { TouchUpLayer, type Tool } from './touch-up-layer';

const KINDS = [
  { value: 'tap', label: 'Tap' },
  { value: 'brush', label: 'Brush' },
  { value: 'crop', label: 'Crop' },
] as const;
const EFFECTS = [
  { value: false, label: 'Remove' },
  { value: true, label: 'Keep' },
];
const BRUSHES = [
  { value: 6, label: 'Fine' },
  { value: 18, label: 'Broad' },
];
const HINTS: Record<Tool['kind'], string> = {
  tap: 'Tap an area of one colour. Faded parts are not sewn.',
  brush: 'Paint over the picture. Faded parts are not sewn.',
  crop: 'Drag a corner or an edge.',
};
const NO_EDITS: SubjectEdits = { crop: undefined, touchUps: undefined };

interface Props {
  picture: PictureSteps;
  recipe: PictureRecipe;
  onDone: (edits: SubjectEdits) => void;
}

export function TouchUpView({ picture, recipe, onDone }: Props): ReactElement {
  const [history, setHistory] = useState<SubjectEdits[]>([{ crop: recipe.crop, touchUps: recipe.touchUps }]);
  const [tool, setTool] = useState<Tool>({ kind: 'tap', keep: false, brushRadiusPx: BRUSHES[1].value });
  const edits = history[history.length - 1];
  const cutting = useCutOut(picture, { ...recipe, ...edits });
  const record = (next: SubjectEdits): void => setHistory(next === edits ? history : [...history, next]);
  usePreventRemove(true, () => onDone(edits));

  const actions = (
    <>
      <IconButton
        label="Undo"
        icon={Undo2}
        isDisabled={history.length === 1}
        onPress={() => setHistory(history.slice(0, -1))}
      />
      <IconButton
        label="Clear all changes"
        icon={RotateCcw}
        isDisabled={!edits.crop && !edits.touchUps}
        onPress={() => record(NO_EDITS)}
      />
    </>
  );
  return (
    <SafePage>
      <Header title="Touch up and crop" headerActions={actions} />
      <SourceCanvas source={picture.source} subject={cutting.result?.picture} crop={edits.crop}>
        {(frame) => <TouchUpLayer frame={frame} tool={tool} edits={edits} onEdit={record} />}
      </SourceCanvas>
      <View className="w-full max-w-2xl gap-3 self-center px-5 py-3">
        <Text variant="hint">{cutting.result ? HINTS[tool.kind] : 'Finding the subject…'}</Text>
        <Segments label="Tool" options={KINDS} value={tool.kind} onChange={(kind) => setTool({ ...tool, kind })} />
        <View className="min-h-12 flex-row gap-3">
          {tool.kind !== 'crop' && (
            <View className="flex-1">
              <Segments
                label="Effect"
                options={EFFECTS}
                value={tool.keep}
                onChange={(keep) => setTool({ ...tool, keep })}
              />
            </View>
          )}
          {tool.kind === 'brush' && (
            <View className="flex-1">
              <Segments
                label="Brush size"
                options={BRUSHES}
                value={tool.brushRadiusPx}
                onChange={(brushRadiusPx) => setTool({ ...tool, brushRadiusPx })}
              />
            </View>
          )}
        </View>
        <Button label="Done" onPress={() => onDone(edits)} />
      </View>
    </SafePage>
  );
}
