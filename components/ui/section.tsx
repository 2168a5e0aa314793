import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './text';

interface Props {
  title: string;
  hint?: string;
  children: ReactNode;
}

export function Section({ title, hint, children }: Props): ReactElement {
  return (
    <View className="gap-2">
      <Text variant="label" role="heading" className="text-muted">
        {title}
      </Text>
      <View>{children}</View>
      {hint ? <Text variant="hint">{hint}</Text> : null}
    </View>
  );
}
