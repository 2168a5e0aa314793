import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from './button';
import { FadeIn } from './fade-in';
import { Overlay } from './overlay';
import { Text } from './text';

interface Props {
  title: string;
  message?: string;
  onClose: () => void;
  closeLabel?: string;
  /** Fields and buttons; the closing button is added below them. */
  children?: ReactNode;
}

const CENTRED = { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 20 } as const;
const LEAST_MARGIN_PX = 20;

/** Open for as long as it is rendered. It scrolls when a keyboard, a turned phone or large text leaves too little room. */
export function Dialog({ title, message, onClose, closeLabel = 'Cancel', children }: Props): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const margins = { paddingVertical: Math.max(LEAST_MARGIN_PX, top, bottom) };
  return (
    <Overlay onClose={onClose}>
      <View className="absolute inset-0 bg-black/60" />
      <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill} onAccessibilityEscape={onClose}>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[CENTRED, margins]}
        >
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} className="absolute inset-0" />
          <FadeIn>
            <View
              role="dialog"
              aria-modal
              aria-label={title}
              className="w-full max-w-sm gap-3 self-center rounded-2xl bg-sheet p-5"
            >
              <Text variant="heading" numberOfLines={3}>
                {title}
              </Text>
              {message ? <Text className="mb-1 text-muted">{message}</Text> : null}
              {children}
              <Button variant="soft" label={closeLabel} onPress={onClose} />
            </View>
          </FadeIn>
        </ScrollView>
      </KeyboardAvoidingView>
    </Overlay>
  );
}
