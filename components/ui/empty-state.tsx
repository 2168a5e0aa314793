import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { FadeIn } from './fade-in';
import { Icon } from './icon';
import { Text } from './text';

interface Props {
  icon: LucideIcon;
  title: string;
  message?: string;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: Props): ReactElement {
  return (
    <FadeIn>
      <View className="gap-6 py-10">
        <View className="items-center gap-2">
          <Icon glyph={icon} size={64} colour="faint" />
          <Text variant="heading" className="mt-2 text-center">
            {title}
          </Text>
          {message ? (
            <Text variant="hint" className="max-w-xs text-center">
              {message}
            </Text>
          ) : null}
        </View>
        <View className="gap-3">{children}</View>
      </View>
    </FadeIn>
  );
}
