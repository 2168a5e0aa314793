import type { ChartId } from '@embroidery/engine/spools';
import { useCallback, type ReactElement } from 'react';
import { WaitingScreen } from '@/components/layout/waiting-screen';
import type { ScreenProps } from '@/constants/routes';
import { MachineForm } from '@/features/machines/components/machine-form';
import { useSewingDefaults } from '@/features/machines/stores/sewing-defaults';
import type { MachineChoice } from '@/features/machines/types';
import { openProject, updateProject } from '@/features/projects/repository';
import { useJob } from '@/hooks/use-job';

async function currentChoice(projectId?: string): Promise<MachineChoice> {
  const { machineId, hoop } = projectId
    ? (await openProject(projectId)).project.placement
    : useSewingDefaults.getState().machine;
  return { machineId, hoop };
}

export function MachineScreen({ navigation, route }: ScreenProps<'Machine'>): ReactElement {
  const { projectId, resume } = route.params ?? {};
  const initial = useJob(useCallback(() => currentChoice(projectId), [projectId]));

  async function save(choice: MachineChoice, chartId: ChartId): Promise<void> {
    const defaults = useSewingDefaults.getState();
    defaults.chooseMachine(projectId ? defaults.machine : choice, chartId);
    if (projectId) await updateProject(projectId, ({ placement }) => ({ placement: { ...placement, ...choice } }));
    if (resume) navigation.popTo('Start', { resume });
    else navigation.goBack();
  }

  return initial.result ? (
    <MachineForm initial={initial.result} onSave={save} />
  ) : (
    <WaitingScreen title="Machine settings" job={initial} />
  );
}
