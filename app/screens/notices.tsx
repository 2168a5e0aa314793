import { useState, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import notices from '@/assets/notices.json';
import { Screen } from '@/components/layout/screen';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';

function Notice({ name, licence, text }: (typeof notices)[number]): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View className="px-5">
      <Row label={name} detail={licence} onPress={() => setIsOpen(!isOpen)} />
      {isOpen && (
        <Text variant="hint" selectable className="pb-4">
          {text}
        </Text>
      )}
    </View>
  );
}

export function NoticesScreen(): ReactElement {
  return (
    <Screen hasOwnScrolling title="Third-party notices">
      <FlatList data={notices} keyExtractor={({ name }) => name} renderItem={({ item }) => <Notice {...item} />} />
    </Screen>
  );
}
