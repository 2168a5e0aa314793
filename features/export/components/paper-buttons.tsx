import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Printer from 'lucide-react-native/icons/printer';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { useAction } from '@/hooks/use-action';
import type { ExportRequest } from '../export-design';
import { shareSheet, shareSpoolList } from '../share-papers';

interface Props {
  request: ExportRequest;
  isDisabled: boolean;
}

export function PaperButtons({ request, isDisabled }: Props): ReactElement {
  const sheet = useAction(() => shareSheet(request));
  const list = useAction(() => shareSpoolList(request));
  return (
    <View className="gap-2">
      <Button
        variant="soft"
        icon={Printer}
        label="Sheet to print (PDF)"
        onPress={sheet.run}
        isBusy={sheet.isBusy}
        isDisabled={isDisabled}
      />
      <Button
        variant="soft"
        icon={ListOrdered}
        label="Share the thread list"
        onPress={list.run}
        isDisabled={isDisabled}
      />
    </View>
  );
}
