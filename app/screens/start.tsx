import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Screen } from '@/components/layout/screen';
import { Row } from '@/components/ui/row';
import type { ScreenProps } from '@/constants/routes';
import { START_CHOICES } from '@/features/projects/start-choices';

export function StartScreen({ navigation }: ScreenProps<'Start'>): ReactElement {
  return (
    <Screen title="New design">
      <View>
        {START_CHOICES.map(({ sourceType, ...choice }) => (
          <Row key={sourceType} {...choice} onPress={() => navigation.navigate('Machine', { resume: sourceType })} />
        ))}
      </View>
    </Screen>
  );
}
