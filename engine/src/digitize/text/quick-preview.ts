import { designSizeMm, type SizeMm } from '../../design/design-box';
import { FABRIC_TRAITS, type Fabric } from '../../design/fabric';
import { finish } from '../../lib/tasks/task';
import type { Font } from './open-font';
import { setText } from './set-text';

export interface TextPreview extends SizeMm {
  svgPath: string;
  viewBox: string;
}

/** Text entry's preview, on the caller's thread. */
export function previewText(text: string, font: Font, options: { capHeightMm: number; fabric: Fabric }): TextPreview {
  const { parts, frameMm } = finish(setText(font, { kind: 'text', fontId: '', text, ...options }));
  const marginMm = FABRIC_TRAITS[options.fabric].pullMm;
  const { minX, minY, maxX, maxY } = frameMm;
  const size = designSizeMm({ widthMm: maxX - minX, heightMm: maxY - minY, marginMm }, 100);
  return {
    ...size,
    svgPath: parts.flatMap(({ rings }) => rings.map((ring) => `M${ring.join(' ')}Z`)).join(''),
    viewBox: [minX - marginMm, minY - marginMm, size.widthMm, size.heightMm].join(' '),
  };
}
