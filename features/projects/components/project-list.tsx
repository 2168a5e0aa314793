import Spool from 'lucide-react-native/icons/spool';
import { useCallback, useState, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useJob } from '@/hooks/use-job';
import { errorMessage } from '@/utils/error-message';
import { matchesSearch } from '../project-name';
import { loadProjectList } from '../repository';
import { START_CHOICES } from '../start-choices';
import { useProjectList } from '../stores/project-list';
import type { ProjectSummary } from '../types';
import { ProjectCard } from './project-card';
import { ProjectMenu } from './project-menu';

/** More than one screen shows. */
const FEWEST_TO_SEARCH = 8;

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

function NothingFound(): ReactElement {
  return (
    <Text variant="hint" className="px-5 py-6 text-center">
      No project has that name. Try fewer letters.
    </Text>
  );
}

export function ProjectList(): ReactElement {
  const navigation = useAppNavigation();
  const loading = useJob(loadProjectList);
  const summaries = useProjectList((store) => store.summaries);
  const [inMenu, setInMenu] = useState<ProjectSummary>();
  const [search, setSearch] = useState('');
  const canSearch = !!summaries && summaries.length >= FEWEST_TO_SEARCH;
  const isSearching = canSearch && search.trim() !== '';
  const shown = isSearching ? summaries.filter(({ name }) => matchesSearch(name, search)) : summaries;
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
      {canSearch && (
        <TextField
          label="Search projects"
          isLabelHidden
          placeholder="Search projects"
          value={search}
          onChangeText={setSearch}
          autoCorrect={false}
          returnKeyType="search"
          className="mx-5 mb-3"
        />
      )}
      <FlatList
        data={shown}
        keyboardShouldPersistTaps="handled"
        windowSize={7}
        renderItem={({ item }) => <ProjectCard summary={item} onOpen={open} onMore={setInMenu} />}
        ListEmptyComponent={isSearching ? <NothingFound /> : summaries && <NoProjects />}
      />
      {inMenu && <ProjectMenu summary={inMenu} onClose={() => setInMenu(undefined)} />}
    </>
  );
}
