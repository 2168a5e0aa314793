import type { DesignExtent, Pose } from '@embroidery/engine/design';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { useAction } from '@/hooks/use-action';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { fitAdvice } from '../fit-advice';
import { useEdit, useEditor } from '../stores/session-context';

/** Leads to Export once the stitches match what is shown. A design that does not fit takes a second, explicit tap. */
export function ExportButton({ extent }: { extent: DesignExtent }): ReactElement {
  const navigation = useAppNavigation();
  const { id: projectId, placement } = useEditor((state) => state.project);
  const settle = useEditor((state) => state.settle);
  const change = useEditor((state) => state.change);
  const advice = fitAdvice(extent, useEdit(), placement);
  const [isAsking, setIsAsking] = useState(false);

  const leave = useAction(async () => {
    setIsAsking(false);
    const isUnchanged = await settle();
    // A design that was moved during the wait may no longer fit, and the user is still at work on it.
    if (isUnchanged && navigation.isFocused()) navigation.navigate('Export', { projectId });
  });

  function press(): void {
    Keyboard.dismiss();
    if (advice) setIsAsking(true);
    else leave.run();
  }

  function remedy(pose: Pose): void {
    setIsAsking(false);
    change(pose);
  }

  return (
    <>
      <Button label="Export" icon={Share} isBusy={leave.isBusy} onPress={press} />
      {isAsking && advice && (
        <Dialog
          title="The design does not fit"
          message={`${advice.message} The machine may refuse the file, or the needle may strike the frame.`}
          onClose={() => setIsAsking(false)}
        >
          {advice.remedies.map(({ label, pose }, index) => (
            <Button key={label} label={label} variant={index === 0 ? 'primary' : 'soft'} onPress={() => remedy(pose)} />
          ))}
          <Button label="Export anyway" variant="soft" onPress={leave.run} />
        </Dialog>
      )}
    </>
  );
}
