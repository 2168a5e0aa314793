import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, Switch, View, type PressableProps } from 'react-native';
import { usePalette } from '@/hooks/use-palette';
import { Icon } from './icon';
import { useSettledPress } from './pending-fields';
import { Text } from './text';

interface RowContent {
  label: string;
  detail?: string;
  icon?: LucideIcon;
  /** Shown in place of the icon, such as a swatch. */
  leading?: ReactNode;
}

const ROW_CLASSES = 'min-h-14 flex-row items-center gap-3 py-2';

function Content({ label, detail, icon, leading }: RowContent): ReactElement {
  return (
    <>
      {leading ?? (icon && <Icon glyph={icon} />)}
      <View className="flex-1">
        <Text className="font-medium">{label}</Text>
        {detail ? <Text variant="hint">{detail}</Text> : null}
      </View>
    </>
  );
}

function Tappable({ onPress, ...props }: PressableProps & { onPress: () => void }): ReactElement {
  return <Pressable className={`${ROW_CLASSES} active:opacity-60`} onPress={useSettledPress(onPress)} {...props} />;
}

interface RowProps extends RowContent {
  onPress?: () => void;
  /** Shown in place of the chevron. */
  trailing?: ReactNode;
}

/** An icon, a label and, when it can be tapped, a chevron. */
export function Row({ onPress, trailing, ...content }: RowProps): ReactElement {
  if (!onPress) {
    return (
      <View className={ROW_CLASSES}>
        <Content {...content} />
        {trailing}
      </View>
    );
  }
  return (
    <Tappable role="button" onPress={onPress}>
      <Content {...content} />
      {trailing ?? <Icon glyph={ChevronRight} size={18} colour="muted" />}
    </Tappable>
  );
}

/** One choice among several. */
export function ChoiceRow({
  isChosen,
  onPress,
  ...content
}: RowContent & { isChosen: boolean; onPress: () => void }): ReactElement {
  return (
    <Tappable role="radio" aria-checked={isChosen} onPress={onPress}>
      <Content {...content} />
      {isChosen && <Icon glyph={Check} />}
    </Tappable>
  );
}

export function SwitchRow({
  isOn,
  onChange,
  ...content
}: RowContent & { isOn: boolean; onChange: (isOn: boolean) => void }): ReactElement {
  const palette = usePalette();
  return (
    <Tappable role="switch" aria-checked={isOn} onPress={() => onChange(!isOn)}>
      <Content {...content} />
      <View aria-hidden pointerEvents="none">
        <Switch
          value={isOn}
          trackColor={{ false: palette.faint, true: palette.ink }}
          thumbColor={isOn ? palette.raised : palette.muted}
          // The web's own name for the colour of a thumb that is on.
          {...{ activeThumbColor: palette.raised }}
        />
      </View>
    </Tappable>
  );
}
