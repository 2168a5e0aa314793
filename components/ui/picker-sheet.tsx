import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetFlatList,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWide } from '@/hooks/use-is-wide';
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
  /** A button beside the title. */
  action?: ReactNode;
  /** Leaves a working screen's picture in view, and undimmed. */
  isLow?: boolean;
}

const SNAP_POINTS = ['88%'];
const LOW_SNAP_POINTS = ['62%', '88%'];
/** Over the side panel of a working screen. */
const PANEL_STYLE = { position: 'absolute', top: 0, bottom: 0, right: 0, width: 360 } as const;

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return <BottomSheetBackdrop appearsOnIndex={0} disappearsOnIndex={-1} {...props} />;
}

function SearchableSheet<Item>(props: Props<Item>): ReactElement {
  const { title, items, searchText, renderItem, onClose, children, action, isLow } = props;
  const isPanel = useIsWide() && isLow;
  const [query, setQuery] = useState('');
  const insets = useSafeAreaInsets();
  const sheetStyles = useSheetStyles();
  const words = query.toLowerCase().split(/\s+/);
  const found = items.filter((item) => words.every((word) => searchText(item).toLowerCase().includes(word)));
  return (
    <View role="dialog" aria-modal aria-label={title} style={StyleSheet.absoluteFill}>
      {isLow && <Pressable aria-hidden tabIndex={-1} onPress={onClose} className="absolute inset-0" />}
      <View pointerEvents="box-none" style={isPanel ? PANEL_STYLE : StyleSheet.absoluteFill}>
        <BottomSheet
          {...sheetStyles}
          snapPoints={isLow && !isPanel ? LOW_SNAP_POINTS : SNAP_POINTS}
          enablePanDownToClose
          keyboardBehavior="extend"
          backdropComponent={isLow ? undefined : Backdrop}
          onClose={onClose}
        >
          <View className="w-full max-w-2xl gap-3 self-center px-5 pb-2">
            <View className="flex-row items-center justify-between">
              <Text variant="heading" className="flex-1">
                {title}
              </Text>
              {action}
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
