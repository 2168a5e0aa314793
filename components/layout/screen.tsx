import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { Header, type HeaderProps } from './header';
import { SafePage } from './safe-page';

interface Props extends HeaderProps {
  children?: ReactNode;
  /** The main action, which stays in reach under the content. */
  footer?: ReactNode;
  /** For content that is a list of its own. */
  hasOwnScrolling?: boolean;
}

/** A plain screen: a header, content that scrolls, and an optional footer. */
export function Screen({ children, footer, hasOwnScrolling, ...header }: Props): ReactElement {
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <SafePage isTab={header.isTab}>
        <View className="w-full max-w-2xl flex-1 self-center">
          <Header {...header} />
          {hasOwnScrolling ? (
            children
          ) : (
            <ScrollView className="flex-1" keyboardShouldPersistTaps="handled">
              <View className="gap-6 px-5 pb-6 pt-2">{children}</View>
            </ScrollView>
          )}
          {footer ? <View className="gap-2 px-5 py-3">{footer}</View> : null}
        </View>
      </SafePage>
    </KeyboardAvoidingView>
  );
}
