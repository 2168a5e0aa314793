import type { Pattern, StyleChoice } from '@embroidery/engine/design';
import { useEffect, useState } from 'react';
import type { PictureSteps } from '../picture-steps';
import type { Choices } from '../types';

/** The design itself is drawn first. */
const PAUSE_MS = 600;

/** Each style's small design, or null where it finds nothing to sew. */
export type StyleSamples = Partial<Record<StyleChoice, Pattern | null>>;

/** Makes the styles' samples one by one for `settled` choices, and gives way as soon as the user changes something. */
export function useStyleSamples(
  picture: PictureSteps,
  styles: readonly StyleChoice[],
  settled?: Choices,
): StyleSamples {
  const [samples, setSamples] = useState<StyleSamples>({});
  useEffect(() => {
    if (!settled) return undefined;
    const controller = new AbortController();
    const { signal } = controller;
    const timer = setTimeout(async () => {
      for (const style of styles) {
        const sample = await picture.sample(settled, style, { signal }).catch(() => null);
        if (signal.aborted) return;
        setSamples((made) => (made[style] === sample ? made : { ...made, [style]: sample }));
      }
    }, PAUSE_MS);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [picture, styles, settled]);
  return samples;
}
