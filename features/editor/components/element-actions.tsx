import type { Element } from '@embroidery/engine/design';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import Copy from 'lucide-react-native/icons/copy';
import FlipHorizontal from 'lucide-react-native/icons/flip-horizontal';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { reordered } from '../element-edits';
import { useEdit, useEditor } from '../stores/session-context';

export function ElementActions({ element }: { element: Element }): ReactElement {
  const edit = useEdit();
  const change = useEditor((state) => state.change);
  const changeElement = useEditor((state) => state.changeElement);
  const duplicate = useEditor((state) => state.duplicate);
  const { elements } = edit;
  const place = elements.indexOf(element);
  const own = [
    {
      label: 'Mirror',
      icon: FlipHorizontal,
      onPress: () => changeElement({ ...element, isMirrored: element.isMirrored ? undefined : true }),
    },
    { label: 'Duplicate', icon: Copy, onPress: () => duplicate(element) },
  ];
  const amongOthers = [
    {
      label: 'Delete',
      icon: Trash,
      onPress: () => change({ elements: elements.filter((other) => other !== element) }),
    },
    {
      label: 'Sew earlier',
      icon: ArrowDownToLine,
      isDisabled: place === 0,
      onPress: () => change({ elements: reordered(edit, element, -1) }),
    },
    {
      label: 'Sew later',
      icon: ArrowUpToLine,
      isDisabled: place === elements.length - 1,
      onPress: () => change({ elements: reordered(edit, element, 1) }),
    },
  ];
  return (
    <View className="flex-row flex-wrap gap-2">
      {[...own, ...(elements.length > 1 ? amongOthers : [])].map((action) => (
        <Button key={action.label} variant="soft" className="grow" {...action} />
      ))}
    </View>
  );
}
