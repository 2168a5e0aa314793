import type { DesignExtent, Edge, HoopField } from '@embroidery/engine/design';
import type { SkColor, SkPath } from '@shopify/react-native-skia';
import type { Cloth } from '@/components/stitches/cloth';
import type { StitchArt } from '@/components/stitches/draw-stitches';
import type { Camera, Handle, Point, Poses, Tilt } from '../types';
import type { HoopArt } from './hoop-art';

export interface Travel {
  jumps: SkPath;
  cuts: SkPath;
}

/** One Element's stitches. Its paths are in the millimetres of the scale that they were made at. */
export interface Layer {
  elementId: string;
  art: StitchArt;
  scalePct: number;
  travel?: Travel;
}

/** What is laid over an Element while its Parts are being corrected. */
export interface Overlay {
  elementId: string;
  scalePct: number;
  unsewn: { path: SkPath; colour: SkColor }[];
  picked?: { path?: SkPath; heartMm: Point };
}

/** What stays the same for the length of a gesture. */
export interface Scene {
  field: HoopField;
  hoop: HoopArt;
  /** In sewing order. */
  layers: Layer[];
  boxes: { elementId: string; extent: DesignExtent; isSelected: boolean }[];
  /** The one round everything. */
  edge?: Edge;
  overlays: Overlay[];
  pen?: { colour: SkColor; widthMm: number };
  /** Present in 3D. */
  cloth?: Cloth;
  /** Device pixels to a point. */
  density: number;
  eyePoints: number;
}

/** What a gesture or an animation changes. */
export interface Frame {
  poses: Poses;
  camera: Camera;
  tilt: Tilt;
  /** From 0 to 1. */
  sewnShare: number;
  handle: Handle | null;
  stroke: Point[];
}
