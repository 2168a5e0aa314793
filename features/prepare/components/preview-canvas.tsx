import type { PictureRecipe } from '@embroidery/engine/design';
import type { ShownPart } from '@embroidery/engine/jobs';
import { joinBounds, ringBounds } from '@embroidery/engine/lib';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { StitchPreview } from '@/components/stitches/stitch-preview';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ProgressCard } from '@/components/ui/progress-card';
import type { JobState } from '@/hooks/use-job';
import { errorMessage } from '@/utils/error-message';
import type { Choosing } from '../hooks/use-choices';
import { usePictureImage } from '../hooks/use-picture-image';
import { useSubject } from '../hooks/use-subject';
import type { PictureSteps } from '../picture-steps';
import type { Preview } from '../types';
import { PreviewMarks } from './preview-marks';
import { SourceCanvas } from './source-canvas';

const LEAST_ROOM_PX = 80;
const UNDER_SHEET_PX = 16;

function CutSource({ picture, recipe }: { picture: PictureSteps; recipe: PictureRecipe }): ReactElement {
  const { result } = useSubject(picture, recipe);
  return (
    <SourceCanvas
      source={picture.source}
      subject={result?.picture}
      isInk={result?.cutOut.style === 'drawing'}
      crop={recipe.crop}
    />
  );
}

function Status({ job }: { job: JobState<unknown> }): ReactElement | null {
  if (job.status === 'done') return null;
  if (job.status === 'running') return <ProgressCard progress={job.progress} onCancel={job.cancel} />;
  if (job.status === 'failed') return <Banner tone="danger" message={errorMessage(job.error)} />;
  return (
    <Banner message="Stopped before the stitches were ready.">
      <Button label="Make the stitches" onPress={job.restart} />
    </Banner>
  );
}

interface Props {
  picture?: PictureSteps;
  choosing: Choosing;
  preview?: Preview;
  wantsSource: boolean;
  leftOut: ShownPart[];
  onBringBack: (parts: ShownPart[]) => void;
  /** The height that a raised sheet leaves. */
  roomPx?: number;
}

export function PreviewCanvas({
  picture,
  choosing,
  preview,
  wantsSource,
  leftOut,
  onBringBack,
  roomPx = 0,
}: Props): ReactElement {
  const {
    element: { recipe },
    sewing,
    previewing,
  } = choosing;
  const hasPicture = picture !== undefined && recipe.kind === 'picture';
  const waitingImage = usePictureImage(picture?.source);
  const reachMm = useMemo(() => {
    if (leftOut.length === 0) return undefined;
    const { minX, minY, maxX, maxY } = joinBounds(leftOut.map(({ outlineMm }) => ringBounds(outlineMm![0])));
    return { x: Math.max(-minX, maxX), y: Math.max(-minY, maxY) };
  }, [leftOut]);
  return (
    <View className="flex-1" style={roomPx > LEAST_ROOM_PX && { maxHeight: roomPx + UNDER_SHEET_PX }}>
      <StitchPreview
        pattern={preview?.sewn.pattern}
        waitingImage={waitingImage}
        fabric={sewing.fabric}
        clothRgb={sewing.clothRgb}
        reachMm={reachMm}
      >
        {(frame) =>
          preview && (
            <PreviewMarks
              frame={frame}
              sewn={preview.sewn}
              leftOut={leftOut}
              onBringBack={(part) => onBringBack([part])}
            />
          )
        }
      </StitchPreview>
      {hasPicture && preview && wantsSource && (
        <View className="absolute inset-0">
          <CutSource picture={picture} recipe={recipe} />
        </View>
      )}
      <View pointerEvents="box-none" className="absolute inset-x-5 bottom-7 items-center">
        <View className="w-full max-w-md">
          <Status job={previewing} />
        </View>
      </View>
    </View>
  );
}
