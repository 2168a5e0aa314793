import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetFlatList,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSheetStyles } from '@/hooks/use-sheet-styles';
import { IconButton } from './button';
import { Overlay } from './overlay';
import { Text } from './text';
import { TextField } from './text-field';

interface Props<Item> {
  title: string;
  items: Item[];
  /** The words that a search looks through. */
  searchText: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  onClose: () => void;
  /** Shown under the search field. */
  children?: ReactNode;
}

const SNAP_POINTS = ['88%'];

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return <BottomSheetBackdrop appearsOnIndex={0} disappearsOnIndex={-1} {...props} />;
}

function SearchableSheet<Item>({ title, items, searchText, renderItem, onClose, children }: Props<Item>): ReactElement {
  const [query, setQuery] = useState('');
  const insets = useSafeAreaInsets();
  const sheetStyles = useSheetStyles();
  const words = query.toLowerCase().split(/\s+/);
  const found = items.filter((item) => words.every((word) => searchText(item).toLowerCase().includes(word)));
  return (
    <View role="dialog" aria-modal aria-label={title} style={StyleSheet.absoluteFill}>
      <BottomSheet
        {...sheetStyles}
        snapPoints={SNAP_POINTS}
        enablePanDownToClose
        keyboardBehavior="extend"
        backdropComponent={Backdrop}
        onClose={onClose}
      >
        <View className="w-full max-w-2xl gap-3 self-center px-5 pb-2">
          <View className="flex-row items-center justify-between">
            <Text variant="heading">{title}</Text>
            <IconButton label="Close" icon={X} onPress={onClose} className="-mr-3" />
          </View>
          <TextField
            label="Search"
            isLabelHidden
            placeholder="Search"
            autoCorrect={false}
            value={query}
            onChangeText={setQuery}
          />
          {children}
        </View>
        <BottomSheetFlatList
          data={found}
          initialNumToRender={16}
          renderItem={({ item }: { item: Item }) => (
            <View className="w-full max-w-2xl self-center px-5">{renderItem(item)}</View>
          )}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ paddingBottom: insets.bottom + 20 }}
          ListEmptyComponent={
            <Text variant="hint" className="py-6 text-center">
              Nothing matches. Try fewer letters.
            </Text>
          }
        />
      </BottomSheet>
    </View>
  );
}

/** A searchable list in a sheet, open for as long as it is rendered. */
export function PickerSheet<Item>(props: Props<Item>): ReactElement {
  // An overlay gets its children a render late, so what is typed is kept inside it.
  return (
    <Overlay onClose={props.onClose}>
      <SearchableSheet {...props} />
    </Overlay>
  );
}
