import type { ChartId } from '@embroidery/engine/design';
import { useState, type ReactElement } from 'react';
import { Screen } from '@/components/layout/screen';
import { Button } from '@/components/ui/button';
import { Chips } from '@/components/ui/chips';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { ChartRow } from '@/features/threads/components/chart-row';
import { useAction } from '@/hooks/use-action';
import { formatFor, machineById, MACHINES, usualChoice } from '../catalogue';
import { useSewingDefaults } from '../stores/sewing-defaults';
import type { MachineChoice } from '../types';
import { HoopList } from './hoop-list';

const BRANDS = MACHINES.map((machine) => ({ value: machine, label: machine.brand }));

interface Props {
  initial: MachineChoice;
  onSave: (choice: MachineChoice, chartId: ChartId) => Promise<void>;
}

export function MachineForm({ initial, onSave }: Props): ReactElement {
  const defaults = useSewingDefaults();
  const [choice, setChoice] = useState(initial);
  const [chartId, setChartId] = useState(defaults.chartId);
  const save = useAction(() => onSave(choice, chartId));
  const machine = machineById(choice.machineId);
  return (
    <Screen title="Machine settings" footer={<Button label="Save" onPress={save.run} isBusy={save.isBusy} />}>
      {!defaults.isMachineChosen && (
        <Text className="text-muted">Which machine will sew your designs? You can change this later in Settings.</Text>
      )}
      <Section title="Brand" hint={`Files are saved as ${formatFor(choice)}.`}>
        <Chips label="Brand" options={BRANDS} value={machine} onChange={(chosen) => setChoice(usualChoice(chosen))} />
      </Section>
      <ChartRow chartId={chartId} onChange={setChartId} />
      <Section title="Hoop">
        <HoopList hoops={machine.hoops} hoop={choice.hoop} onChoose={(hoop) => setChoice({ ...choice, hoop })} />
      </Section>
    </Screen>
  );
}
