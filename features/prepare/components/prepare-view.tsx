import { designSizeMm } from '@embroidery/engine/design';
import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { WorkScreen } from '@/components/layout/work-screen';
import { LeaveGuard } from '@/components/ui/leave-guard';
import { Segments } from '@/components/ui/segments';
import { FabricPicker } from '@/features/machines/components/fabric-picker';
import { describeStitchCounts } from '@/features/projects/pattern-words';
import { DesignThreads } from '@/features/threads/components/design-threads';
import { SetAdvice } from '@/features/threads/components/set-advice';
import { formatSizeMm } from '@/utils/format';
import { useChoices } from '../hooks/use-choices';
import { useDraftCleanUp } from '../hooks/use-draft-clean-up';
import { useFramingUndo } from '../hooks/use-framing-undo';
import { hasLeftOut, useBringingBack, useLeftOut } from '../hooks/use-left-out';
import type { Preparation } from '../preparation';
import type { Tool } from '../touch-tools';
import type { Preview } from '../types';
import { ContinueFooter } from './continue-footer';
import { LeftOutList } from './left-out-list';
import { PictureControls } from './picture-controls';
import { PreviewCanvas } from './preview-canvas';
import { PreviewNotes } from './preview-notes';
import { StyleChoices } from './style-choices';
import { TextControls } from './text-controls';
import { TouchUpView } from './touch-up-view';

const VIEWS = [
  { value: 'source', label: 'Source' },
  { value: 'stitched', label: 'Stitched' },
  { value: 'left-out', label: 'Left out' },
] as const;

function describePreview({ sewn, choices }: Preview): string {
  const { widthMm, heightMm } = designSizeMm(sewn.extent, sewn.settings.scalePct);
  return `${formatSizeMm(widthMm, heightMm)} · ${choices.sewing.fabric} · ${describeStitchCounts(sewn.pattern)}`;
}

export function PrepareView({ preparation }: { preparation: Preparation }): ReactElement {
  const { project, picture } = preparation;
  const [touchUpTool, setTouchUpTool] = useState<Tool['kind']>();
  const [isPaying, setIsPaying] = useState(false);
  const [wantedView, setView] = useState<(typeof VIEWS)[number]['value']>('stitched');
  const [roomPx, setRoomPx] = useState<number>();
  const choosing = useChoices(preparation, touchUpTool !== undefined);
  const { element, sewing, change, changeRecipe, previewing } = choosing;
  const { recipe } = element;
  const framing = useFramingUndo(recipe.kind === 'picture' ? recipe : {}, changeRecipe);
  const preview = previewing.status === 'failed' ? undefined : previewing.result;
  const settled = previewing.status === 'done' ? preview : undefined;
  const views = preview && hasLeftOut(preview) ? VIEWS : VIEWS.slice(0, 2);
  const view = views.some(({ value }) => value === wantedView) ? wantedView : 'stitched';
  const leftOut = useLeftOut(view === 'left-out' ? preview : undefined);
  const { bringBack, undoBringBack } = useBringingBack(choosing);
  const subtitle = useMemo(() => preview && describePreview(preview), [preview]);
  const isIdle = useIsFocused() && !isPaying;
  const { isBackToText, cleanUp } = useDraftCleanUp(preparation, previewing);

  if (touchUpTool && picture && recipe.kind === 'picture') {
    return (
      <TouchUpView
        picture={picture}
        recipe={recipe}
        framing={framing}
        firstTool={touchUpTool}
        onDone={() => setTouchUpTool(undefined)}
      />
    );
  }

  return (
    <WorkScreen
      title="Prepare"
      subtitle={subtitle ?? project.name}
      restingHeightPx={picture ? 244 : 200}
      onSheetMove={setRoomPx}
      isLocked={isPaying}
      canvas={
        <PreviewCanvas
          picture={picture}
          choosing={choosing}
          preview={preview}
          wantsSource={view === 'source'}
          leftOut={leftOut}
          onBringBack={bringBack}
          roomPx={roomPx}
        />
      }
      footer={<ContinueFooter preparation={preparation} preview={settled} onPaying={setIsPaying} />}
    >
      {picture && recipe.kind === 'picture' && (
        <View className="gap-3">
          <Segments label="View" options={views} value={view} onChange={setView} />
          {view === 'left-out' ? (
            <LeftOutList leftOut={leftOut} onBringBack={bringBack} onUndo={undoBringBack} />
          ) : (
            <StyleChoices
              picture={picture}
              style={recipe.style === 'auto' ? preview?.cutOut?.style : recipe.style}
              clothRgb={sewing.clothRgb}
              settled={isIdle ? settled?.choices : undefined}
              onChange={(style) => changeRecipe({ style })}
            />
          )}
        </View>
      )}
      {preview && <PreviewNotes preparation={preparation} choosing={choosing} preview={preview} />}
      {preview && recipe.kind === 'picture' && (
        <SetAdvice
          sewing={sewing}
          threadCount={recipe.threadCount}
          artwork={preview.artwork}
          onChoose={(threadSet) => change({ sewing: { threadSet } })}
        />
      )}
      {picture && recipe.kind === 'picture' && (
        <PictureControls
          source={picture.source}
          recipe={recipe}
          preview={preview}
          onChange={changeRecipe}
          onFrame={framing.record}
          onTouchUp={setTouchUpTool}
        />
      )}
      {recipe.kind === 'text' && (
        <TextControls projectId={project.id} recipe={recipe} scalePct={element.pose.scalePct} onChange={changeRecipe} />
      )}
      <FabricPicker fabric={sewing.fabric} onChange={(fabric) => change({ sewing: { fabric } })} />
      {preview && <DesignThreads sewing={sewing} element={element} sewn={preview.sewn} onChange={change} />}
      <LeaveGuard
        hasUnsaved={choosing.hasUnkept && !isBackToText}
        isBusy={isPaying}
        title="Discard these changes?"
        onLeave={cleanUp}
      />
    </WorkScreen>
  );
}
