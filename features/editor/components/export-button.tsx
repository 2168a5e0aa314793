import type { Box } from '@embroidery/engine/design';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { useSewingDefaults } from '@/features/machines/stores/sewing-defaults';
import { useAction } from '@/hooks/use-action';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useFitAdvice } from '../hooks/use-fit-advice';
import { useEdit, useEditor } from '../stores/session-context';

/** Leads to Export once the stitches match what is shown. A design that does not fit takes a second, explicit tap. */
export function ExportButton(): ReactElement {
  const navigation = useAppNavigation();
  const projectId = useEditor((state) => state.project.id);
  const settle = useEditor((state) => state.settle);
  const fitsNow = useEditor((state) => state.fitsNow);
  const { fabric } = useEdit();
  const { advice, apply } = useFitAdvice();
  const [isAsking, setIsAsking] = useState(false);

  const leave = useAction(async (mayMisfit: boolean) => {
    Keyboard.dismiss();
    setIsAsking(false);
    // A design that was changed during the wait is still being worked on.
    if (!(await settle()) || !navigation.isFocused()) return;
    // An edge or a Part brought back makes the design larger only once it is stitched.
    if (!mayMisfit && !fitsNow()) return setIsAsking(true);
    useSewingDefaults.getState().rememberFabric(fabric);
    navigation.navigate('Export', { projectId });
  });

  function remedy(boxes: Box[]): void {
    setIsAsking(false);
    apply(boxes);
  }

  return (
    <>
      <Button label="Export" icon={Share} isBusy={leave.isBusy} onPress={() => leave.run(false)} className="grow" />
      {isAsking && advice && (
        <Dialog
          title="The design does not fit"
          message={`${advice.message} ${advice.risk}`}
          onClose={() => setIsAsking(false)}
        >
          {advice.remedies.map(({ label, boxes }, index) => (
            <Button
              key={label}
              label={label}
              variant={index === 0 ? 'primary' : 'soft'}
              onPress={() => remedy(boxes)}
            />
          ))}
          <Button label="Export anyway" variant="soft" onPress={() => leave.run(true)} />
        </Dialog>
      )}
    </>
  );
}
