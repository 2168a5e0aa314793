import { createButton } from '@gluestack-ui/core/button/creator';
import { tva } from '@gluestack-ui/utils/nativewind-utils';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, View, type PressableProps } from 'react-native';
import { usePalette } from '@/hooks/use-palette';
import { Icon } from './icon';
import { useSettledPress } from './pending-fields';
import { Text } from './text';

// Written as JSX here, because NativeWind only sees class names in the app's own elements.
function Surface(props: PressableProps): ReactElement {
  return <Pressable {...props} />;
}

const BaseButton = createButton({ Root: Surface, Text, Group: View, Spinner: ActivityIndicator, Icon: View });

const surfaceClasses = tva({
  base: 'flex-row items-center justify-center gap-2 rounded-xl active:opacity-60',
  variants: {
    variant: { primary: 'bg-ink', soft: 'bg-card', plain: 'bg-transparent', danger: 'bg-danger' },
    isDimmed: { true: 'opacity-40' },
  },
});

const CONTENT = {
  primary: { colour: 'page', className: 'text-page' },
  soft: { colour: 'ink', className: 'text-ink' },
  plain: { colour: 'ink', className: 'text-ink' },
  danger: { colour: 'page', className: 'text-page' },
} as const;

interface Props {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  variant?: keyof typeof CONTENT;
  isDisabled?: boolean;
  isBusy?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  isDisabled,
  isBusy,
  className = '',
}: Props): ReactElement {
  const content = CONTENT[variant];
  const press = useSettledPress(onPress);
  const spinnerColour = usePalette()[content.colour];
  return (
    <BaseButton
      aria-label={label}
      aria-busy={isBusy}
      isDisabled={isDisabled || isBusy}
      onPress={press}
      className={surfaceClasses({ variant, isDimmed: isDisabled, class: `min-h-12 px-4 py-2 ${className}` })}
    >
      {isBusy ? (
        <ActivityIndicator color={spinnerColour} />
      ) : (
        icon && <Icon glyph={icon} size={18} colour={content.colour} />
      )}
      <Text variant="strong" className={`shrink text-center ${content.className}`}>
        {label}
      </Text>
    </BaseButton>
  );
}

/** A square button whose label is only read aloud. */
export function IconButton({
  label,
  onPress,
  icon,
  variant = 'plain',
  isDisabled,
  className = '',
}: Omit<Props, 'isBusy'> & { icon: LucideIcon }): ReactElement {
  return (
    <BaseButton
      aria-label={label}
      isDisabled={isDisabled}
      onPress={useSettledPress(onPress)}
      className={surfaceClasses({ variant, isDimmed: isDisabled, class: `h-11 w-11 ${className}` })}
    >
      <Icon glyph={icon} colour={CONTENT[variant].colour} />
    </BaseButton>
  );
}
