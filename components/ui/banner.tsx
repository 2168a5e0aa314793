import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';

const TONES = {
  info: { glyph: Info, colour: 'muted', ground: 'bg-card', text: 'text-muted' },
  notice: { glyph: TriangleAlert, colour: 'notice', ground: 'bg-notice-soft', text: 'text-notice' },
  danger: { glyph: CircleAlert, colour: 'danger', ground: 'bg-danger-soft', text: 'text-danger' },
} as const;

interface Props {
  tone?: keyof typeof TONES;
  message: string;
  /** Buttons that put it right. */
  children?: ReactNode;
  /** Puts the buttons beside the message where there is room. */
  isCompact?: boolean;
}

export function Banner({ tone = 'info', message, children, isCompact }: Props): ReactElement {
  const { glyph, colour, ground, text } = TONES[tone];
  return (
    <View
      role={tone === 'info' ? undefined : 'alert'}
      className={`rounded-xl ${isCompact ? 'flex-row flex-wrap items-center gap-2 p-2' : 'gap-3 p-3'} ${ground}`}
    >
      <View className={`flex-row gap-2 ${isCompact ? 'grow-[99] basis-44 p-1' : ''}`}>
        <Icon glyph={glyph} size={18} colour={colour} />
        <Text variant="hint" className={`flex-1 ${text}`}>
          {message}
        </Text>
      </View>
      {children ? <View className="max-w-full grow flex-row flex-wrap gap-2">{children}</View> : null}
    </View>
  );
}
