import { designSizeMm, type SizeMm } from '../../design/design-box';
import { FABRIC_TRAITS, type Fabric } from '../../design/fabric';
import { finish } from '../../lib/tasks/task';
import { layOutText } from './lay-out-text';
import type { Font } from './open-font';

/** The sizes are those of the finished stitches. */
export interface TextPreview extends SizeMm {
  /** To be filled by the non-zero rule. */
  svgPath: string;
  viewBox: string;
}

/** The text's outlines and size, cheap enough to make at every keystroke. Throws what `setText` would. */
export function previewText(text: string, font: Font, options: { capHeightMm: number; fabric: Fabric }): TextPreview {
  const { lines, bounds } = finish(layOutText(text, font, options.capHeightMm));
  const marginMm = FABRIC_TRAITS[options.fabric].pullMm;
  const size = designSizeMm({ widthMm: bounds.maxX - bounds.minX, heightMm: bounds.maxY - bounds.minY, marginMm }, 100);
  return {
    ...size,
    svgPath: lines.flatMap((glyphs) => glyphs.map(({ path }) => path.toSVG())).join(''),
    viewBox: [bounds.minX - marginMm, bounds.minY - marginMm, size.widthMm, size.heightMm].join(' '),
  };
}
