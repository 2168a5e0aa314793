import { useCallback, type ReactElement } from 'react';
import { Text } from '@/components/ui/text';
import { useJob } from '@/hooks/use-job';
import { loadScreenFont } from '../font-library';
import type { FontChoice } from '../types';

/** A font's name in its own face. */
export function FontName({ font }: { font: FontChoice }): ReactElement {
  const { result: fontFamily } = useJob(useCallback(() => loadScreenFont(font), [font]));
  return (
    <Text numberOfLines={1} className="flex-1 text-xl leading-10" style={{ fontFamily }}>
      {font.family}
    </Text>
  );
}
