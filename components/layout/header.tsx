import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useAppNavigation } from '@/hooks/use-app-navigation';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** A tab has a large title and no way back. */
  isTab?: boolean;
  headerActions?: ReactNode;
}

export function Header({ title, subtitle, isTab, headerActions }: HeaderProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <View className={`flex-row items-center gap-1 ${isTab ? 'min-h-16 px-5' : 'min-h-14 px-2'}`}>
      {!isTab && <IconButton label="Back" icon={ChevronLeft} onPress={navigation.goBack} />}
      <View className="flex-1">
        <Text variant={isTab ? 'title' : 'heading'} numberOfLines={1}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="hint" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {headerActions}
    </View>
  );
}
