import type { Pattern } from '@embroidery/engine/design';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StitchPreview } from '@/components/stitches/stitch-preview';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ProgressCard } from '@/components/ui/progress-card';
import type { PictureRecipe, Recipe } from '@/features/projects/types';
import type { JobState } from '@/hooks/use-job';
import { errorMessage } from '@/utils/error-message';
import { useCutOut } from '../hooks/use-cut-out';
import type { PictureSteps } from '../picture-steps';
import type { Preparation } from '../preparation';
import { SourceCanvas } from './source-canvas';

const LEAST_ROOM_PX = 120;
const UNDER_SHEET_PX = 16;
const STARTING = { step: 'Starting', fraction: 0 };

function CutSource({ picture, recipe }: { picture: PictureSteps; recipe: PictureRecipe }): ReactElement {
  return (
    <SourceCanvas source={picture.source} subject={useCutOut(picture, recipe).result?.picture} crop={recipe.crop} />
  );
}

function Status({ job }: { job: JobState<unknown> }): ReactElement | null {
  if (job.status === 'done') return null;
  if (job.status === 'running') return <ProgressCard progress={job.progress ?? STARTING} onCancel={job.cancel} />;
  if (job.status === 'failed') return <Banner tone="danger" message={errorMessage(job.error)} />;
  return (
    <Banner message="Stopped before the stitches were ready.">
      <Button label="Make the stitches" onPress={job.restart} />
    </Banner>
  );
}

interface Props {
  preparation: Preparation;
  recipe: Recipe;
  pattern?: Pattern;
  job: JobState<unknown>;
  wantsSource: boolean;
  /** The height that a raised sheet leaves. */
  roomPx?: number;
}

export function PreviewCanvas({ preparation, recipe, pattern, job, wantsSource, roomPx = 0 }: Props): ReactElement {
  const { picture, project } = preparation;
  const hasPicture = picture !== undefined && recipe.kind === 'picture';
  return (
    <View className="flex-1" style={roomPx > LEAST_ROOM_PX && { maxHeight: roomPx + UNDER_SHEET_PX }}>
      {pattern && <StitchPreview pattern={pattern} fabric={recipe.fabric} clothRgb={project.clothRgb} />}
      {hasPicture && !pattern && <SourceCanvas source={picture.source} crop={recipe.crop} />}
      {hasPicture && pattern && wantsSource && (
        <View className="absolute inset-0">
          <CutSource picture={picture} recipe={recipe} />
        </View>
      )}
      <View pointerEvents="box-none" className="absolute inset-x-5 bottom-7 items-center">
        <View className="w-full max-w-md">
          <Status job={job} />
        </View>
      </View>
    </View>
  );
}
