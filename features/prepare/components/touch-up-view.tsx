import { faceMarks, type PictureRecipe } from '@embroidery/engine/design';
import { usePreventRemove } from '@react-navigation/native';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Undo2 from 'lucide-react-native/icons/undo-2';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Header } from '@/components/layout/header';
import { SafePage } from '@/components/layout/safe-page';
import { Button, IconButton } from '@/components/ui/button';
import { Segments } from '@/components/ui/segments';
import { Text } from '@/components/ui/text';
import type { FramingUndo } from '../hooks/use-framing-undo';
import { useSubject } from '../hooks/use-subject';
import type { PictureSteps } from '../picture-steps';
import { FITTED, heldZoom, MOST_ZOOM } from '../picture-zoom';
import type { Tool } from '../touch-tools';
import { SourceCanvas } from './source-canvas';
import { TouchUpLayer } from './touch-up-layer';

const KINDS = [
  { value: 'tap', label: 'Tap' },
  { value: 'brush', label: 'Brush' },
  { value: 'crop', label: 'Crop' },
  { value: 'eyes', label: 'Eyes' },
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
  tap: 'Tap an area of one colour. What is faded is not sewn.',
  brush: 'Paint over the picture. Two fingers zoom.',
  crop: 'Drag a corner or an edge.',
  eyes: 'Tap each eye. Drag a ring, or tap it away.',
};
const ZOOM_STEP = 2;

interface Props {
  picture: PictureSteps;
  recipe: PictureRecipe;
  framing: FramingUndo;
  firstTool: Tool['kind'];
  onDone: () => void;
}

export function TouchUpView({ picture, recipe, framing: { record, undo }, firstTool, onDone }: Props): ReactElement {
  const [tool, setTool] = useState<Tool>({ kind: firstTool, keep: false, brushRadiusPx: BRUSHES[1].value });
  const [zoom, setZoom] = useState(FITTED);
  const { result, status } = useSubject(picture, recipe);
  const { crop, touchUps, eyes } = recipe;
  const shown = { crop, touchUps, eyes: faceMarks(result?.cutOut.faces, eyes).eyes };
  const kinds = result?.cutOut.style === 'photo' || tool.kind === 'eyes' ? KINDS : KINDS.slice(0, -1);
  const zoomBy = (factor: number): void => setZoom(heldZoom({ ...zoom, factor: zoom.factor * factor }));
  usePreventRemove(true, onDone);

  const actions = (
    <>
      <IconButton label="Undo" icon={Undo2} isDisabled={!undo} onPress={() => undo?.()} />
      <IconButton
        label="Clear all changes"
        icon={RotateCcw}
        isDisabled={!crop && !touchUps && !eyes}
        onPress={() => record({ crop: undefined, touchUps: undefined, eyes: undefined })}
      />
    </>
  );
  return (
    <SafePage>
      <Header title="Touch up" headerActions={actions} />
      <SourceCanvas
        source={picture.source}
        subject={result?.picture}
        isInk={result?.cutOut.style === 'drawing'}
        crop={crop}
        zoom={zoom}
      >
        {(frame) => (
          <TouchUpLayer frame={frame} zoom={zoom} tool={tool} framing={shown} onEdit={record} onZoom={setZoom} />
        )}
      </SourceCanvas>
      <View className="w-full max-w-2xl gap-3 self-center px-5 py-3">
        <View className="-mr-2 flex-row items-center">
          <Text variant="hint" className="flex-1">
            {status === 'running' && !result ? 'Finding the subject…' : HINTS[tool.kind]}
          </Text>
          <IconButton
            label="Zoom out"
            icon={ZoomOut}
            isDisabled={zoom.factor === 1}
            onPress={() => zoomBy(1 / ZOOM_STEP)}
          />
          <IconButton
            label="Zoom in"
            icon={ZoomIn}
            isDisabled={zoom.factor === MOST_ZOOM}
            onPress={() => zoomBy(ZOOM_STEP)}
          />
        </View>
        <Segments label="Tool" options={kinds} value={tool.kind} onChange={(kind) => setTool({ ...tool, kind })} />
        <View className="min-h-12 flex-row gap-3">
          {(tool.kind === 'tap' || tool.kind === 'brush') && (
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
        <Button label="Done" onPress={onDone} />
      </View>
    </SafePage>
  );
}
