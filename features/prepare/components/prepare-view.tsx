import { designExtent, designSizeMm } from '@embroidery/engine/design';
import Brush from 'lucide-react-native/icons/brush';
import Eraser from 'lucide-react-native/icons/eraser';
import Type from 'lucide-react-native/icons/type';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { WorkScreen } from '@/components/layout/work-screen';
import { Banner } from '@/components/ui/banner';
import { LeaveGuard } from '@/components/ui/leave-guard';
import { Row, SwitchRow } from '@/components/ui/row';
import { Segments } from '@/components/ui/segments';
import { LetterSizeField } from '@/features/lettering/components/letter-size-field';
import { FabricPicker } from '@/features/machines/components/fabric-picker';
import { describeFit } from '@/features/machines/fit-words';
import { describeStitchCounts } from '@/features/projects/pattern-words';
import { ChartRow } from '@/features/threads/components/chart-row';
import { ThreadList } from '@/features/threads/components/thread-list';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { formatSizeMm } from '@/utils/format';
import { useRecipe } from '../hooks/use-recipe';
import type { Preparation } from '../preparation';
import { droppedIndices, spoolKey, swappedThreads } from '../thread-choices';
import { ContinueFooter } from './continue-footer';
import { PictureControls } from './picture-controls';
import { PreviewCanvas } from './preview-canvas';
import { TouchUpView } from './touch-up-view';

const VIEWS = [
  { value: true, label: 'Source' },
  { value: false, label: 'Stitched' },
];

export function PrepareView({ preparation }: { preparation: Preparation }): ReactElement {
  const { project, picture } = preparation;
  const navigation = useAppNavigation();
  const { recipe, change, previewing, hasUnsaved } = useRecipe(preparation);
  const [isTouchingUp, setIsTouchingUp] = useState(false);
  const [wantsSource, setWantsSource] = useState(false);
  const [roomPx, setRoomPx] = useState<number>();
  const preview = previewing.status === 'failed' ? undefined : previewing.result;
  const { swaps } = recipe;
  const pattern = useMemo(
    () => preview && { ...preview.pattern, threads: swappedThreads(preview.pattern.threads, { swaps }) },
    [preview, swaps],
  );
  const counts = useMemo(() => pattern && describeStitchCounts(pattern), [pattern]);
  const size = useMemo(
    () => preview && designSizeMm(designExtent(preview.artwork, preview.settings), preview.settings.scalePct),
    [preview],
  );
  const fit = size && describeFit(size, project.placement.hoop);
  const notes = [...(fit && !fit.isInside ? [fit.words] : []), ...(preview?.notes ?? [])];

  if (isTouchingUp && picture && recipe.kind === 'picture') {
    return (
      <TouchUpView
        picture={picture}
        recipe={recipe}
        onDone={(edits) => {
          change(edits);
          setIsTouchingUp(false);
        }}
      />
    );
  }

  return (
    <WorkScreen
      title="Prepare"
      subtitle={size ? `${formatSizeMm(size.widthMm, size.heightMm)} · ${recipe.fabric} · ${counts}` : project.name}
      restingHeightPx={244}
      onSheetMove={setRoomPx}
      canvas={
        <PreviewCanvas
          preparation={preparation}
          recipe={recipe}
          pattern={pattern}
          job={previewing}
          wantsSource={wantsSource}
          roomPx={roomPx}
        />
      }
      footer={
        <ContinueFooter
          project={project}
          recipe={recipe}
          preview={previewing.status === 'done' ? preview : undefined}
        />
      }
    >
      {notes.map((note) => (
        <Banner key={note} tone="notice" message={note} />
      ))}
      {recipe.kind === 'picture' && (
        <View>
          <Segments label="View" options={VIEWS} value={wantsSource} onChange={setWantsSource} />
          <SwitchRow
            icon={Eraser}
            label="Remove background"
            isOn={recipe.removeBackground}
            onChange={(removeBackground) => change({ removeBackground })}
          />
          <Row icon={Brush} label="Touch up and crop" onPress={() => setIsTouchingUp(true)} />
        </View>
      )}
      {recipe.kind === 'text' && (
        <Row
          icon={Type}
          label="Edit text and font"
          detail={project.design && 'Makes a new design, and leaves this one as it is'}
          onPress={() => navigation.popTo('TextEntry', { projectId: project.id })}
        />
      )}
      {recipe.kind === 'picture' ? (
        <PictureControls recipe={recipe} preview={preview} onChange={change} />
      ) : (
        <LetterSizeField capHeightMm={recipe.capHeightMm} onChange={(capHeightMm) => change({ capHeightMm })} />
      )}
      <FabricPicker fabric={recipe.fabric} onChange={(fabric) => change({ fabric })} />
      {preview && pattern && (
        <ThreadList
          pattern={pattern}
          droppedThreads={droppedIndices(preview.artwork.threads, recipe)}
          chartId={recipe.chartId}
          onDroppedChange={(dropped) =>
            change({ droppedSpools: dropped.map((index) => spoolKey(preview.artwork.threads[index])) })
          }
          onSwap={(index, spool) => change({ swaps: { ...swaps, [spoolKey(preview.artwork.threads[index])]: spool } })}
        />
      )}
      <ChartRow chartId={recipe.chartId} onChange={(chartId) => change({ chartId })} />
      <LeaveGuard hasUnsaved={hasUnsaved} title="Discard these changes?" />
    </WorkScreen>
  );
}
