import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { Overlay } from '@gluestack-ui/core/overlay/creator';
import { Button } from './button';
import { FadeIn } from './fade-in';
import { Text } from './text';

interface Props {
  title: string;
  message?: string;
  onClose: () => void;
  closeLabel?: string;
  /** Fields and buttons; the closing button is added below them. */
  children?: ReactNode;
}

const CENTRED = [StyleSheet.absoluteFill, { justifyContent: 'center', padding: 20 }] as const;

/** Open for as long as it is rendered. Android's back button and Escape close it. */
export function Dialog({ title, message, onClose, closeLabel = 'Cancel', children }: Props): ReactElement {
  return (
    <Overlay isOpen isKeyboardDismissable onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={[...CENTRED]} accessibilityViewIsModal>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} className="absolute inset-0 bg-black/60" />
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
      </KeyboardAvoidingView>
    </Overlay>
  );
}
