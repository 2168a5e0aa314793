import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import Usb from 'lucide-react-native/icons/usb';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { showNotice } from '@/components/ui/toast';
import { useAction } from '@/hooks/use-action';
import { pickFolder } from '@/services/sharing';
import { saveDesignTo, shareDesign, type ExportRequest } from '../export-design';

interface Props {
  request: ExportRequest;
  isDisabled: boolean;
}

export function ExportButtons({ request, isDisabled }: Props): ReactElement {
  const share = useAction(() => shareDesign(request));
  const saveToFolder = useAction(async () => {
    const folder = await pickFolder?.();
    if (folder) showNotice(`Saved as ${await saveDesignTo(folder, request)}`);
  });
  const cannotShare = isDisabled || share.isBusy;
  return (
    <>
      {pickFolder && (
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
          variant={pickFolder ? 'soft' : 'primary'}
          icon={Download}
          label="Save to files"
          onPress={share.run}
          isDisabled={cannotShare}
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
