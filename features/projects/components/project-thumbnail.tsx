import { Image } from 'expo-image';
import Spool from 'lucide-react-native/icons/spool';
import { useCallback, type ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { useJob } from '@/hooks/use-job';
import { fileUri } from '@/services/files';
import { useProjectList } from '../stores/project-list';

const FILL = { width: '100%', height: '100%' } as const;

export function ProjectThumbnail({ projectId }: { projectId: string }): ReactElement {
  const path = useProjectList((list) => list.summaries?.find(({ id }) => id === projectId)?.thumbnailPath);
  const { result: uri } = useJob(useCallback(async () => (path ? fileUri(path) : undefined), [path]));
  return (
    <View aria-hidden className="h-16 w-16 items-center justify-center overflow-hidden rounded-lg bg-raised">
      {uri ? (
        <Image source={{ uri }} cachePolicy="memory" transition={200} style={FILL} />
      ) : (
        <Icon glyph={Spool} size={26} colour="muted" />
      )}
    </View>
  );
}
