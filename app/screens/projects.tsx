import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { Screen } from '@/components/layout/screen';
import { Button } from '@/components/ui/button';
import { CreditBalance } from '@/features/account/components/credit-balance';
import { ProjectList } from '@/features/projects/components/project-list';
import { useOpenWith } from '@/features/projects/hooks/use-open-with';
import { useAppNavigation } from '@/hooks/use-app-navigation';

export function ProjectsScreen(): ReactElement {
  const navigation = useAppNavigation();
  useOpenWith();
  return (
    <Screen
      isTab
      hasOwnScrolling
      title="Projects"
      headerActions={<CreditBalance onPress={() => navigation.navigate('Shop')} />}
    >
      <Button
        variant="soft"
        icon={Plus}
        label="New design"
        onPress={() => navigation.navigate('Start')}
        className="mx-5 mb-4"
      />
      <ProjectList />
    </Screen>
  );
}
