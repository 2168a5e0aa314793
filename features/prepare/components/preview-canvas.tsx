import type { Pattern } from '@embroidery/engine/model/pattern';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { StitchPreview } from '@/components/stitches/stitch-preview';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ProgressCard } from '@/components/ui/progress-card';
import { Segments } from '@/components/ui/segments';
import type { PictureRecipe, Recipe } from '@/features/projects/types';
import type { JobState } from '@/hooks/use-job';
import { errorMessage } from '@/utils/error-message';
import { useCutOut } from '../hooks/use-cut-out';
import type { PictureSteps } from '../picture-steps';
import type { Preparation } from '../preparation';
import { SourceCanvas } from './source-canvas';

const VIEWS = [
  { value: true, label: 'Source' },
  { value: false, label: 'Stitched' },
];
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
}

export function PreviewCanvas({ preparation: { picture, project }, recipe, pattern, job }: Props): ReactElement {
  const [wantsSource, setWantsSource] = useState(false);
  const hasPicture = picture !== undefined && recipe.kind === 'picture';
  return (
    <View className="flex-1">
      {hasPicture && !pattern && <SourceCanvas source={picture.source} crop={recipe.crop} />}
      {pattern && <StitchPreview pattern={pattern} fabric={recipe.fabric} clothRgb={project.clothRgb} />}
      {hasPicture && pattern && wantsSource && (
        <View className="absolute inset-0">
          <CutSource picture={picture} recipe={recipe} />
        </View>
      )}
      <View pointerEvents="box-none" className="absolute inset-x-5 bottom-7 items-center gap-2">
        <View className="w-full max-w-md">
          <Status job={job} />
        </View>
        {hasPicture && pattern && (
          <Segments label="View" options={VIEWS} value={wantsSource} onChange={setWantsSource} />
        )}
      </View>
    </View>
  );
}
