import { useState, type ReactElement } from 'react';
import { Screen } from '@/components/layout/screen';
import { Button } from '@/components/ui/button';
import { Chips } from '@/components/ui/chips';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { ThreadSetRow } from '@/features/threads/components/thread-set-row';
import { threadSetOf, type SetChoice } from '@/features/threads/set-choices';
import { useMySpools } from '@/features/threads/stores/my-spools';
import { useAction } from '@/hooks/use-action';
import { formatFor, machineById, MACHINES, usualChoice } from '../catalogue';
import { useSewingDefaults } from '../stores/sewing-defaults';
import type { Machine, MachineChoice } from '../types';
import { HoopList } from './hoop-list';

const BRANDS = MACHINES.map((machine) => ({ value: machine, label: machine.brand }));

interface Props {
  initial: MachineChoice;
  /** A design's threads are chosen beside its stitches, so the form then leaves them out. */
  isForOneDesign: boolean;
  onSave: (choice: MachineChoice, threads: SetChoice) => Promise<void>;
}

export function MachineForm({ initial, isForOneDesign, onSave }: Props): ReactElement {
  const defaults = useSewingDefaults();
  const [choice, setChoice] = useState(initial);
  const [threads, setThreads] = useState(defaults.threads);
  const mySpools = useMySpools((store) => store.spools);
  const save = useAction(() => onSave(choice, threads));
  const machine = machineById(choice.machineId);
  function chooseBrand(chosen: Machine): void {
    if (chosen !== machine) setChoice(chosen.id === initial.machineId ? initial : usualChoice(chosen));
  }
  const scope = isForOneDesign
    ? 'This changes only this design. New designs start with the machine in Settings.'
    : defaults.isMachineChosen
      ? 'New designs start with these. The designs that you have keep their own.'
      : 'Which machine will sew your designs? You can change this later in Settings.';
  return (
    <Screen title="Machine settings" footer={<Button label="Save" onPress={save.run} isBusy={save.isBusy} />}>
      <Text className="text-muted">{scope}</Text>
      <Section title="Brand" hint={`Files are saved as ${formatFor(choice)}.`}>
        <Chips label="Brand" options={BRANDS} value={machine} onChange={chooseBrand} />
      </Section>
      {!isForOneDesign && (
        <ThreadSetRow threadSet={threadSetOf(threads, mySpools)} onChange={(_, chosen) => setThreads(chosen)} />
      )}
      <Section title="Hoop">
        <HoopList hoops={machine.hoops} hoop={choice.hoop} onChoose={(hoop) => setChoice({ ...choice, hoop })} />
      </Section>
    </Screen>
  );
}
