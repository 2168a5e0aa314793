import type { Face } from '../../design/face';
import { petEyes, type FaceMarks } from '../../design/face-marks';
import { centreOf, longestSide } from '../../lib/geometry/bounds';
import { distanceBetween, type Point } from '../../lib/geometry/point';
import type { Mask } from '../../lib/raster/grid';
import { quantile } from '../../lib/raster/quantile';
import { paintRings, type FramedGrid } from '../../lib/raster/rasterize';
import { inBands, type Task } from '../../lib/tasks/task';
import type { PixelColours } from './pixel-colours';

/** What a pixel is to a likeness. A Detail is any line or mark that stands out. A Feature is a nose, a mouth, a brow or the lids round an eye. */
export const Zone = { Body: 0, Face: 1, Detail: 2, Feature: 3, Eye: 4 } as const;
export const ZONE_COUNT = 5;

export interface Zones {
  /** Each pixel's Zone. */
  zones: Mask;
  /** One where a person's skin is, in whichever zone; else zero. */
  skin: Mask;
}

/** An animal's face, as shares of the distance between its eyes: how far below them each part is, and its radius. */
const PET_FACE = { down: 0.4, radius: 1.3 };
const PET_MUZZLE = { down: 0.85, radius: 0.6 };
const PET_EYE_RADIUS = 0.21;
const PET_LID_RADIUS = 0.3;
/** Two eyes are one animal's within this share of the picture's side. A lone eye is taken to have its twin this near. */
const WIDEST_PAIR = 0.5;
const LONE_EYE_SPAN = 0.17;

/** The radius round a place that may be an eye, as a share of the picture's side. */
const SPOT_RADIUS = 0.04;

/** A person's features are grown by these shares of the distance between the eyes, to take in lashes and creases. */
const EYE_MARGIN = 0.05;
const LID_MARGIN = 0.11;
const FEATURE_MARGIN = 0.04;
/** Ears, neck and a bare scalp lie within this many face heights of the face's middle. */
const SKIN_REACH = 1.15;
/** How far from a face's own colour its skin may be, in CIELAB: in shade, in light, and in tint inside and outside the face. */
const SKIN_RANGE = { darker: 48, lighter: 30, tintInFace: 13, tintOutside: 7 };

/** A pixel stands out if it differs this much in lightness from its surroundings. A step tells more on a dark coat. */
const DETAIL_CONTRAST = { least: 6, perLightness: 0.1 };
/** On a face, skin apart, this share of that makes a Feature. It may be spectacles, or an eye that was not found. */
const FACE_CONTRAST_SHARE = 0.5;

type Sheet = FramedGrid<Uint8Array>;

/** Paints a ring with each point moved `marginPx` to one side and then to the other, since it may run either way. */
function paintGrown(sheet: Sheet, ring: Point[], marginPx: number, zone: number): void {
  for (const sidePx of [-marginPx, marginPx]) {
    const moved = ring.flatMap(({ x, y }, i) => {
      const [before, after] = [ring[(i + ring.length - 1) % ring.length], ring[(i + 1) % ring.length]];
      const share = sidePx / (distanceBetween(before, after) || 1);
      return [x + share * (after.y - before.y), y + share * (before.x - after.x)];
    });
    paintRings(sheet, [moved], zone);
  }
}

function paintDisc(sheet: Sheet, { x, y }: Point, radiusPx: number, zone: number): void {
  const ring = Array.from({ length: 24 }, (_, i) => (i * Math.PI) / 12).flatMap((angle) => [
    x + radiusPx * Math.cos(angle),
    y + radiusPx * Math.sin(angle),
  ]);
  paintRings(sheet, [ring], zone);
}

/** The median colour of the cheeks: on the lines from each eye to the corner of the mouth under it, and beside them. */
function complexionOf({ eyes, mouth, nose }: Face, lab: Float32Array, { width, height }: Mask): number[] {
  const pixels = eyes.flatMap((eye) =>
    [0.3, 0.4, 0.5, 0.6].flatMap((down) =>
      [-0.3, 0, 0.3].map((outwards) => {
        const x = eye.x + down * (mouth.x - (eyes[0].x + eyes[1].x) / 2) + outwards * (eye.x - nose.x);
        const y = eye.y + down * (mouth.y - (eyes[0].y + eyes[1].y) / 2);
        return Math.max(0, Math.min(height - 1, y | 0)) * width + Math.max(0, Math.min(width - 1, x | 0));
      }),
    ),
  );
  return [0, 1, 2].map((axis) =>
    quantile(
      pixels.map((pixel) => lab[3 * pixel + axis]),
      0.5,
    ),
  );
}

/** Skin is told by the face's own colour, so that light and dark complexions are treated alike. */
function paintSkin(skin: Uint8Array, sheet: Sheet, face: Face, lab: Float32Array): Task<void> {
  const { width, height, values } = sheet;
  const [lightness, a, b] = complexionOf(face, lab, sheet);
  const middle = centreOf(face.box);
  const reachPx = SKIN_REACH * longestSide(face.box);
  const squared = a * a + b * b + 1e-6;
  return inBands(2 * width, height, (top, bottom) => {
    for (let y = top; y < bottom; y++) {
      const halfPx = Math.sqrt(reachPx ** 2 - (y - middle.y) ** 2);
      const end = y * width + Math.min(width, middle.x + halfPx);
      for (let i = y * width + Math.max(0, Math.ceil(middle.x - halfPx)); i < end; i++) {
        const lighter = lab[3 * i] - lightness;
        if (lighter < -SKIN_RANGE.darker || lighter > SKIN_RANGE.lighter) continue;
        // Light and shade make the same hue paler or richer.
        const along = (lab[3 * i + 1] * a + lab[3 * i + 2] * b) / squared;
        const richness = along < 0.7 ? 0.7 : along > 1.4 ? 1.4 : along;
        const offA = lab[3 * i + 1] - richness * a;
        const offB = lab[3 * i + 2] - richness * b;
        const room = values[i] === Zone.Face ? SKIN_RANGE.tintInFace : SKIN_RANGE.tintOutside;
        if (offA * offA + offB * offB < room * room) skin[i] = 1;
      }
    }
  });
}

function paintDetails({ width, height, values }: Sheet, { lab, contrast }: PixelColours, skin: Uint8Array): Task<void> {
  return inBands(width, height, (top, bottom) => {
    const { least, perLightness } = DETAIL_CONTRAST;
    for (let i = top * width, end = bottom * width; i < end; i++) {
      const enough = least + perLightness * (lab[3 * i] - contrast[i]);
      const isOnFace = values[i] === Zone.Face && skin[i] === 0;
      const step = isOnFace ? enough * FACE_CONTRAST_SHARE : enough;
      if (contrast[i] > step || contrast[i] < -step) values[i] = isOnFace ? Zone.Feature : Zone.Detail;
    }
  });
}

function paintPerson(sheet: Sheet, { eyes, lines }: Face): void {
  const spanPx = distanceBetween(...eyes);
  for (const ring of [...lines.brows, lines.nose, lines.lips])
    paintGrown(sheet, ring, FEATURE_MARGIN * spanPx, Zone.Feature);
  for (const ring of lines.eyes) paintGrown(sheet, ring, LID_MARGIN * spanPx, Zone.Feature);
  for (const ring of lines.eyes) paintGrown(sheet, ring, EYE_MARGIN * spanPx, Zone.Eye);
}

/** An animal's head, seen from one of its eyes. */
interface Head {
  eye: Point;
  twin?: Point;
  spanPx: number;
}

function petHeads(sheet: Sheet, eyes: Point[]): Head[] {
  const sidePx = Math.max(sheet.width, sheet.height);
  return eyes.map((eye) => {
    const [twin] = eyes
      .filter((other) => other.x !== eye.x && distanceBetween(eye, other) < WIDEST_PAIR * sidePx)
      .sort((one, other) => distanceBetween(eye, one) - distanceBetween(eye, other));
    return { eye, twin, spanPx: twin ? distanceBetween(eye, twin) : LONE_EYE_SPAN * sidePx };
  });
}

function paintBelowEyes(
  sheet: Sheet,
  { eye, twin, spanPx }: Head,
  { down, radius }: typeof PET_FACE,
  zone: number,
): void {
  if (!twin) return;
  const way = Math.sign(twin.x - eye.x) * down;
  const x = (eye.x + twin.x) / 2 - way * (twin.y - eye.y);
  paintDisc(sheet, { x, y: (eye.y + twin.y) / 2 + way * (twin.x - eye.x) }, radius * spanPx, zone);
}

/** An eye that is in no person's face is an animal's. */
export function* findZones(
  { faces, eyes, spots }: FaceMarks & { spots: Point[] },
  colours: PixelColours,
  { width, height }: Mask,
): Task<Zones> {
  const sheet = { width, height, values: new Uint8Array(width * height), originX: 0, originY: 0, pixelSize: 1 };
  for (const face of faces) paintGrown(sheet, face.lines.oval, 0, Zone.Face);
  const skin = { ...sheet, values: new Uint8Array(width * height) };
  for (const face of faces) yield* paintSkin(skin.values, sheet, face, colours.lab);
  for (const { lines } of faces) for (const ring of [...lines.eyes, lines.lips]) paintGrown(skin, ring, 0, 0);
  const heads = petHeads(sheet, petEyes({ faces, eyes }));
  for (const head of heads) paintBelowEyes(sheet, head, PET_FACE, Zone.Face);
  yield* paintDetails(sheet, colours, skin.values);
  for (const spot of spots) paintDisc(sheet, spot, SPOT_RADIUS * Math.max(width, height), Zone.Feature);
  for (const head of heads) paintBelowEyes(sheet, head, PET_MUZZLE, Zone.Feature);
  for (const { eye, spanPx } of heads) paintDisc(sheet, eye, PET_LID_RADIUS * spanPx, Zone.Feature);
  for (const { eye, spanPx } of heads) paintDisc(sheet, eye, PET_EYE_RADIUS * spanPx, Zone.Eye);
  for (const face of faces) paintPerson(sheet, face);
  return { zones: sheet, skin };
}
