import { tva } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

const textClasses = tva({
  base: 'text-ink',
  variants: {
    variant: {
      title: 'text-2xl font-bold',
      heading: 'text-lg font-semibold',
      strong: 'text-base font-semibold',
      body: 'text-base',
      label: 'text-sm font-medium',
      hint: 'text-sm text-muted',
    },
  },
});

interface Props extends TextProps {
  variant?: 'title' | 'heading' | 'strong' | 'body' | 'label' | 'hint';
}

export function Text({ variant = 'body', className, ...props }: Props): ReactElement {
  const isHeading = variant === 'title' || variant === 'heading';
  return (
    <NativeText
      role={isHeading ? 'heading' : undefined}
      maxFontSizeMultiplier={1.8}
      className={textClasses({ variant, class: className })}
      {...props}
    />
  );
}
