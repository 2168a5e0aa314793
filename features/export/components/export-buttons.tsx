import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import Usb from 'lucide-react-native/icons/usb';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { showNotice } from '@/components/ui/toast';
import { useAction } from '@/hooks/use-action';
import { CAN_SAVE_BY_SHARING, pickFolder } from '@/services/sharing';
import { saveDesignTo, shareDesign, type ExportRequest } from '../export-design';

const EJECT = 'Eject a USB stick before you unplug it.';
const SAVED_NOTICE_MS = 7000;

interface Props {
  request: ExportRequest;
  isDisabled: boolean;
}

export function ExportButtons({ request, isDisabled }: Props): ReactElement {
  const share = useAction(() => shareDesign(request));
  const saveToFolder = useAction(async () => {
    const folder = await pickFolder?.();
    if (folder) showNotice(`Saved as ${await saveDesignTo(folder, request)}. ${EJECT}`, SAVED_NOTICE_MS);
  });
  const hasUsbButton = !!pickFolder && CAN_SAVE_BY_SHARING;
  const save = CAN_SAVE_BY_SHARING ? share : saveToFolder;
  const cannotShare = isDisabled || share.isBusy;
  return (
    <>
      {hasUsbButton && (
        <Button
          icon={Usb}
          label="Save to USB or folder"
          onPress={saveToFolder.run}
          isBusy={saveToFolder.isBusy}
          isDisabled={isDisabled}
        />
      )}
      <View className="flex-row gap-2">
        <Button
          variant={hasUsbButton ? 'soft' : 'primary'}
          icon={Download}
          label="Save to files"
          onPress={save.run}
          isDisabled={isDisabled || save.isBusy}
          className="grow"
        />
        <Button
          variant="soft"
          icon={Share}
          label="Share"
          onPress={share.run}
          isDisabled={cannotShare}
          className="grow"
        />
      </View>
    </>
  );
}
