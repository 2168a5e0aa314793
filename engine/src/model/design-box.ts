import { joinBounds, type Bounds } from '../geometry/bounds';
import { ringBounds } from '../geometry/rings';
import type { Artwork, StitchSettings } from './artwork';
import { FABRIC_TRAITS, type Fabric } from './fabric';
import { colourBlocks, patternBounds, UNITS_PER_MM } from './pattern';

export interface SizeMm {
  widthMm: number;
  heightMm: number;
}

/** A design's size at 100% without compensation, and the compensation on each side, which does not scale. */
export interface DesignExtent extends SizeMm {
  marginMm: number;
}

/** The box around the threads that are kept, in the Artwork's millimetres. */
export function keptBoundsMm(artwork: Artwork, droppedThreads: number[]): Bounds {
  const isKept = ({ threadIndex }: { threadIndex: number }): boolean => !droppedThreads.includes(threadIndex);
  switch (artwork.kind) {
    case 'shapes':
      return joinBounds(artwork.shapes.filter(isKept).map(({ rings }) => ringBounds(rings[0])));
    case 'painting': {
      const { widthMm, heightMm } = artwork;
      return { minX: -widthMm / 2, minY: -heightMm / 2, maxX: widthMm / 2, maxY: heightMm / 2 };
    }
    case 'imported': {
      const blocks = colourBlocks({ ...artwork.stitches, threads: artwork.threads }).filter(isKept);
      const box = joinBounds(blocks.map(({ start, end }) => patternBounds(artwork.stitches, start, end)));
      return {
        minX: box.minX / UNITS_PER_MM,
        minY: box.minY / UNITS_PER_MM,
        maxX: box.maxX / UNITS_PER_MM,
        maxY: box.maxY / UNITS_PER_MM,
      };
    }
  }
}

export function designExtent(artwork: Artwork, settings: Omit<StitchSettings, 'scalePct'>): DesignExtent {
  const { minX, minY, maxX, maxY } = keptBoundsMm(artwork, settings.droppedThreads);
  const marginMm = artwork.kind === 'imported' ? 0 : FABRIC_TRAITS[settings.fabric].pullMm;
  return { widthMm: maxX - minX, heightMm: maxY - minY, marginMm };
}

/** The box that the stitches stay within, centred on the pattern's origin. It is known without stitching. */
export function designSizeMm({ widthMm, heightMm, marginMm }: DesignExtent, scalePct: number): SizeMm {
  'worklet';
  return { widthMm: (widthMm * scalePct) / 100 + 2 * marginMm, heightMm: (heightMm * scalePct) / 100 + 2 * marginMm };
}

/** How long an outline may be for its finished stitches to measure `finishedMm`. */
export function outlineSizeMm(finishedMm: number, fabric: Fabric): number {
  return finishedMm - 2 * FABRIC_TRAITS[fabric].pullMm;
}
