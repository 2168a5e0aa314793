import type { Thread } from '@embroidery/engine/design';
import FileInput from 'lucide-react-native/icons/file-input';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { Row } from '@/components/ui/row';
import { useAction } from '@/hooks/use-action';
import { errorMessage } from '@/utils/error-message';
import { formatCount } from '@/utils/format';
import { pickPalette } from '../import-palette';
import { useMySpools } from '../stores/my-spools';
import { SpoolTicker } from './spool-ticker';

type Step = { kind: 'read' | 'ticking'; spools: Thread[] } | { kind: 'refused'; reason: string };

export function PaletteRow(): ReactElement {
  const [step, setStep] = useState<Step>();
  const close = (): void => setStep(undefined);
  const refuse = (error: unknown): void => setStep({ kind: 'refused', reason: errorMessage(error) });
  const read = useAction(async () => {
    const spools = await pickPalette();
    if (spools) setStep({ kind: 'read', spools });
  }, refuse);
  const addAll = useAction(async (spools: Thread[]) => {
    useMySpools.getState().add(spools);
    close();
  }, refuse);
  return (
    <>
      <Row
        icon={FileInput}
        label="Read a palette file"
        detail="A .gpl file, for Madeira, Isacord and other charts"
        onPress={read.run}
      />
      {step?.kind === 'refused' && (
        <Dialog title="No spools were added" message={step.reason} closeLabel="Close" onClose={close} />
      )}
      {step?.kind === 'read' && (
        <Dialog
          title={step.spools[0].brand || 'Palette'}
          message={`This palette has ${formatCount(step.spools.length, 'spool')}.`}
          onClose={close}
        >
          <Button label="Add them all" onPress={() => addAll.run(step.spools)} />
          <Button variant="soft" label="Tick the ones I own" onPress={() => setStep({ ...step, kind: 'ticking' })} />
        </Dialog>
      )}
      {step?.kind === 'ticking' && (
        <SpoolTicker shelves={[{ label: 'Palette', spools: step.spools }]} onClose={close} />
      )}
    </>
  );
}
