import type { ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { errorMessage } from '@/utils/error-message';
import { Text } from './text';

const TOASTS: ToastConfig = {
  info: ({ text1 }) => (
    <View role="status" className="mx-5 max-w-md rounded-xl bg-ink px-4 py-3">
      <Text variant="label" className="text-page">
        {text1}
      </Text>
    </View>
  ),
};

export function showNotice(message: string, visibleMs = 3000): void {
  Toast.show({ type: 'info', text1: message, visibilityTime: visibleMs, swipeable: true });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showError(error: unknown): void {
  showNotice(errorMessage(error), 7000);
}

export function ToastHost(): ReactElement {
  return <Toast type="info" config={TOASTS} topOffset={useSafeAreaInsets().top + 60} />;
}
