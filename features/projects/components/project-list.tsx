import Spool from 'lucide-react-native/icons/spool';
import { useCallback, useState, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useJob } from '@/hooks/use-job';
import { errorMessage } from '@/utils/error-message';
import { loadProjectList } from '../repository';
import { START_CHOICES } from '../start-choices';
import { useProjectList } from '../stores/project-list';
import type { ProjectSummary } from '../types';
import { ProjectCard } from './project-card';
import { ProjectMenu } from './project-menu';

function NoProjects(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <View className="px-5">
      <EmptyState
        icon={Spool}
        title="No projects yet"
        message="Start from a picture, some words, or a design that you already have."
      >
        {START_CHOICES.map(({ sourceType, icon, label }) => (
          <Button
            key={sourceType}
            variant="soft"
            icon={icon}
            label={label}
            onPress={() => navigation.navigate('Start', { resume: sourceType })}
          />
        ))}
      </EmptyState>
    </View>
  );
}

export function ProjectList(): ReactElement {
  const navigation = useAppNavigation();
  const loading = useJob(loadProjectList);
  const summaries = useProjectList((store) => store.summaries);
  const [inMenu, setInMenu] = useState<ProjectSummary>();
  const open = useCallback(
    ({ id, status }: ProjectSummary) =>
      navigation.navigate(status === 'draft' ? 'Prepare' : 'Editor', { projectId: id }),
    [navigation],
  );

  if (loading.status === 'failed') {
    return (
      <View className="px-5">
        <Banner tone="danger" message={`Your projects could not be listed. ${errorMessage(loading.error)}`}>
          <Button label="Try again" onPress={loading.restart} />
        </Banner>
      </View>
    );
  }
  return (
    <>
      <FlatList
        data={summaries}
        windowSize={7}
        renderItem={({ item }) => <ProjectCard summary={item} onOpen={open} onMore={setInMenu} />}
        ListEmptyComponent={summaries && <NoProjects />}
      />
      {inMenu && <ProjectMenu summary={inMenu} onClose={() => setInMenu(undefined)} />}
    </>
  );
}
