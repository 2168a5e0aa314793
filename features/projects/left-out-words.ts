import type { LeftOutReason } from '@embroidery/engine/design';

export const LEFT_OUT_WORDS: Record<LeftOutReason, string> = {
  ground: 'Taken for the background',
  paper: 'Taken for paper',
  ruling: 'Taken for the page’s ruling',
  shadow: 'Taken for a shadow',
  speck: 'Taken for a speck',
  'too-small': 'Too small to sew at this size',
};
