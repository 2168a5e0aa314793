import type { ReactElement } from 'react';
import { View } from 'react-native';

export function Swatch({ rgb }: { rgb: string }): ReactElement {
  return <View className="h-8 w-8 rounded-full border border-muted" style={{ backgroundColor: rgb }} />;
}
