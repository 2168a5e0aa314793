import type { Face } from '../../design/face';
import { joinBounds } from '../../lib/geometry/bounds';
import type { Point } from '../../lib/geometry/point';
import { sumOf } from '../../lib/sum';

// Which of Face Mesh's 468 points make each line, in the order that design/face.ts describes.
const OVAL = [
  10, 338, 297, 332, 284, 251, 389, 356, 454, 323, 361, 288, 397, 365, 379, 378, 400, 377, 152, 148, 176, 149, 150, 136,
  172, 58, 132, 93, 234, 127, 162, 21, 54, 103, 67, 109,
];
const LEFT_EYE = [33, 246, 161, 160, 159, 158, 157, 173, 133, 155, 154, 153, 145, 144, 163, 7];
const RIGHT_EYE = [263, 466, 388, 387, 386, 385, 384, 398, 362, 382, 381, 380, 374, 373, 390, 249];
const LEFT_BROW = [70, 63, 105, 66, 107, 55, 65, 52, 53, 46];
const RIGHT_BROW = [300, 293, 334, 296, 336, 285, 295, 282, 283, 276];
const NOSE = [49, 48, 64, 98, 97, 2, 326, 327, 294, 278, 279];
const NOSE_TIP = 4;
const LIPS = [61, 185, 40, 39, 37, 0, 267, 269, 270, 409, 291, 375, 321, 405, 314, 17, 84, 181, 91, 146];
const BETWEEN_LIPS = [78, 191, 80, 81, 82, 13, 312, 311, 310, 415, 308, 324, 318, 402, 317, 14, 87, 178, 88, 95];

function middleOf(points: Point[]): Point {
  return { x: sumOf(points.map(({ x }) => x)) / points.length, y: sumOf(points.map(({ y }) => y)) / points.length };
}

export function faceOfMesh(meshPoint: (index: number) => Point): Face {
  const line = (indices: number[]): Point[] => indices.map((index) => meshPoint(index));
  const [oval, leftEye, rightEye, betweenLips] = [OVAL, LEFT_EYE, RIGHT_EYE, BETWEEN_LIPS].map(line);
  return {
    box: joinBounds(oval.map(({ x, y }) => ({ minX: x, minY: y, maxX: x, maxY: y }))),
    eyes: [middleOf(leftEye), middleOf(rightEye)],
    nose: meshPoint(NOSE_TIP),
    mouth: middleOf(betweenLips),
    lines: {
      oval,
      eyes: [leftEye, rightEye],
      brows: [line(LEFT_BROW), line(RIGHT_BROW)],
      nose: line(NOSE),
      lips: line(LIPS),
      betweenLips,
    },
  };
}
