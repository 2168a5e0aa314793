import { useCallback, type ReactElement } from 'react';
import { WaitingScreen } from '@/components/layout/waiting-screen';
import type { ScreenProps } from '@/constants/routes';
import { MachineForm } from '@/features/machines/components/machine-form';
import { useSewingDefaults } from '@/features/machines/stores/sewing-defaults';
import type { MachineChoice } from '@/features/machines/types';
import { machineOf } from '@/features/projects/design';
import { openProject, updateProject } from '@/features/projects/repository';
import type { SetChoice } from '@/features/threads/set-choices';
import { useJob } from '@/hooks/use-job';

async function currentChoice(projectId?: string): Promise<MachineChoice> {
  return projectId ? machineOf(await openProject(projectId)) : useSewingDefaults.getState().machine;
}

export function MachineScreen({ navigation, route }: ScreenProps<'Machine'>): ReactElement {
  const { projectId, resume } = route.params ?? {};
  const initial = useJob(useCallback(() => currentChoice(projectId), [projectId]));

  async function save(choice: MachineChoice, threads: SetChoice): Promise<void> {
    if (projectId) {
      const { machineId, hoop } = choice;
      await updateProject(projectId, ({ design }) => ({ machineId, design: { ...design, hoop } }));
    } else {
      useSewingDefaults.getState().chooseMachine(choice, threads);
    }
    if (resume) navigation.popTo('Start', { resume }, { merge: true });
    else navigation.goBack();
  }

  return initial.result ? (
    <MachineForm initial={initial.result} isForOneDesign={!!projectId} onSave={save} />
  ) : (
    <WaitingScreen title="Machine settings" job={initial} />
  );
}
