import Plus from 'lucide-react-native/icons/plus';
import { useEffect, type ReactElement } from 'react';
import { Screen } from '@/components/layout/screen';
import { Button } from '@/components/ui/button';
import { CreditBalance } from '@/features/account/components/credit-balance';
import { ProjectList } from '@/features/projects/components/project-list';
import { useOpenWith } from '@/features/projects/hooks/use-open-with';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { warmEngine } from '@/services/engine';

const FIRST_FRAMES_MS = 500;

export function ProjectsScreen(): ReactElement {
  const navigation = useAppNavigation();
  useOpenWith();
  // Nearly every way on from here needs the engine, and starting it takes longer than reading a file.
  useEffect(() => {
    const timer = setTimeout(warmEngine, FIRST_FRAMES_MS);
    return () => clearTimeout(timer);
  }, []);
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
