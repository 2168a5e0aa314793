import { distanceToBounds } from '../lib/geometry/bounds';
import { distanceBetween, type Point } from '../lib/geometry/point';
import type { SizePx } from '../lib/raster/resample';
import type { Face } from './face';

/** What is known of who is in a picture. */
export interface FaceMarks {
  /** People. Pets have only eyes. */
  faces: Face[];
  /** Every eye, in a face or not. */
  eyes: Point[];
}

/** The same face, with each point moved. The move may stretch and shift, but not turn. */
export function mapFace({ box, eyes, nose, mouth, lines }: Face, move: (point: Point) => Point): Face {
  const [least, most] = [move({ x: box.minX, y: box.minY }), move({ x: box.maxX, y: box.maxY })];
  const all = (line: Point[]): Point[] => line.map((point) => move(point));
  return {
    box: { minX: least.x, minY: least.y, maxX: most.x, maxY: most.y },
    eyes: [move(eyes[0]), move(eyes[1])],
    nose: move(nose),
    mouth: move(mouth),
    lines: {
      oval: all(lines.oval),
      eyes: [all(lines.eyes[0]), all(lines.eyes[1])],
      brows: [all(lines.brows[0]), all(lines.brows[1])],
      nose: all(lines.nose),
      lips: all(lines.lips),
      betweenLips: all(lines.betweenLips),
    },
  };
}

export function mapMarks({ faces, eyes }: FaceMarks, move: (point: Point) => Point): FaceMarks {
  return { faces: faces.map((face) => mapFace(face, move)), eyes: eyes.map((eye) => move(eye)) };
}

/** Each of the face's eyes, with its lids, goes to a marker that is nearer to it than to the other. */
function withEyesAt(face: Face, markers: Point[]): Face {
  const [left, right] = face.eyes.map((eye, side) => {
    const to = markers.find((at) => distanceBetween(at, eye) <= distanceBetween(at, face.eyes[1 - side])) ?? eye;
    return { to, lids: face.lines.eyes[side].map(({ x, y }) => ({ x: x + to.x - eye.x, y: y + to.y - eye.y })) };
  });
  return { ...face, eyes: [left.to, right.to], lines: { ...face.lines, eyes: [left.lids, right.lids] } };
}

/** The user's markers, once there are any, overrule what was found: a face that holds none is taken for a mistake. */
export function faceMarks(found: Face[] = [], tappedEyes?: Point[]): FaceMarks {
  if (!tappedEyes) return { faces: found, eyes: found.flatMap(({ eyes }) => eyes) };
  const faces = found.flatMap((face) => {
    const markers = tappedEyes.filter((marker) => distanceToBounds(face.box, marker) === 0);
    return markers.length > 0 ? [withEyesAt(face, markers)] : [];
  });
  return { faces, eyes: tappedEyes };
}

/** The eyes that are in no person's face. */
export function petEyes({ faces, eyes }: FaceMarks): Point[] {
  return eyes.filter((eye) => faces.every(({ box }) => distanceToBounds(box, eye) > 0));
}

/** One eye says nothing of a head's size, so a head in profile is taken to have eyes this share of the picture apart. */
const LONE_EYE_SPAN_SHARE = 0.14;

/** Sorts eyes, in a picture's pixels, into heads: the nearest two first, left then right. One may be left alone. */
export function pairEyes(eyes: Point[], picture: SizePx): { eyes: Point[]; spanPx: number }[] {
  const pairs = eyes.flatMap((a, index) =>
    eyes.slice(index + 1).map((b) => ({ eyes: a.x <= b.x ? [a, b] : [b, a], spanPx: distanceBetween(a, b) })),
  );
  const [nearest] = pairs.filter(({ spanPx }) => spanPx > 0).sort((one, other) => one.spanPx - other.spanPx);
  if (nearest)
    return [
      nearest,
      ...pairEyes(
        eyes.filter((eye) => !nearest.eyes.includes(eye)),
        picture,
      ),
    ];
  return eyes
    .slice(0, 1)
    .map((eye) => ({ eyes: [eye], spanPx: LONE_EYE_SPAN_SHARE * Math.max(picture.width, picture.height) }));
}
