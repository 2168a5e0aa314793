import { format } from 'date-fns/format';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { IconButton } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import type { ProjectSummary } from '../types';
import { ProjectThumbnail } from './project-thumbnail';

interface Props {
  summary: ProjectSummary;
  onOpen: (summary: ProjectSummary) => void;
  onMore: (summary: ProjectSummary) => void;
}

function factsOf({ status, format: machineFormat, sourceFormat, updatedAt }: ProjectSummary): string {
  if (status === 'damaged') return 'Its files cannot be read';
  const state = { draft: ['Draft'], digitized: [], exported: ['Exported'] }[status];
  const formats = new Set([sourceFormat ?? machineFormat, ...(status === 'exported' ? [machineFormat] : [])]);
  return [[...formats].join(' to '), format(updatedAt, 'd MMM yyyy'), ...state].join(' · ');
}

export const ProjectCard = memo(function ProjectCard({ summary, onOpen, onMore }: Props): ReactElement {
  return (
    <View className="mx-5 mb-3 flex-row items-center rounded-xl bg-card pr-1">
      <Pressable
        role="button"
        onPress={() => onOpen(summary)}
        className="flex-1 flex-row items-center gap-3 p-3 pr-0 active:opacity-60"
      >
        <ProjectThumbnail projectId={summary.id} />
        <View className="flex-1 gap-0.5">
          <Text variant="strong" numberOfLines={1}>
            {summary.name}
          </Text>
          <Text variant="hint">{factsOf(summary)}</Text>
        </View>
      </Pressable>
      <IconButton label={`More for ${summary.name}`} icon={EllipsisVertical} onPress={() => onMore(summary)} />
    </View>
  );
});
