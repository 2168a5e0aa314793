import type { Face } from '../../design/face';
import { centreOf, distanceToBounds, longestSide } from '../../lib/geometry/bounds';
import { distanceBetween, type Point } from '../../lib/geometry/point';
import { boundsOfPicture, type Picture } from '../../lib/raster/picture';
import { askModel } from '../../lib/tasks/ask-model';
import type { ModelName } from '../../lib/tasks/model-question';
import type { Task } from '../../lib/tasks/task';
import { faceOfMesh } from './face-of-mesh';
import { pointInView, sampleView, type SquareView } from './square-view';

/** Both models see a square of this side, and answer in its pixels. */
const SIDE_PX = 192;

/** BlazeFace answers for each cell of a grid: a box and six points from the cell's middle, and later all the scores. */
const CELLS_ACROSS = 48;
const VALUES_PER_CELL = 16;
/** Face Mesh answers with x, y and depth for each point, and then a score. */
const VALUES_PER_POINT = 3;

/** Scores are log odds. The detector's is generous, since the mesh has the last word: people score over 20, dogs under 1. */
const LEAST_DETECTOR_SCORE = -0.5;
const LEAST_MESH_SCORE = 8;
/** A first fit that scores under this is no person's, and not worth a second. */
const LEAST_FIRST_MESH_SCORE = -2;
/** The mesh was trained on upright faces with a quarter of their size free on each side. */
const MESH_VIEW_FACES = 1.5;
/** More than this many are a crowd, whose faces are too small to sew. */
const MOST_FACES = 8;

function* askAbout(model: ModelName, photo: Picture, view: SquareView): Task<Float32Array | undefined> {
  const reply = yield* askModel(model, yield* sampleView(photo, view, SIDE_PX));
  // Copied, since bytes from a host need not start at a multiple of four.
  return 'answer' in reply ? new Float32Array(new Uint8Array(reply.answer).buffer) : undefined;
}

function viewOfFace(centre: Point, sizePx: number, [left, right]: Point[]): SquareView {
  return { centre, sidePx: MESH_VIEW_FACES * sizePx, angleRad: Math.atan2(right.y - left.y, right.x - left.x) };
}

/** A view of each likely face, surest first. */
function* detect(photo: Picture): Task<SquareView[]> {
  const frame = boundsOfPicture(photo);
  const whole = { centre: centreOf(frame), sidePx: longestSide(frame), angleRad: 0 };
  const answer = yield* askAbout('faces', photo, whole);
  if (!answer) return [];
  const scores = answer.subarray(VALUES_PER_CELL * CELLS_ACROSS ** 2);
  const cells = [...scores.keys()].filter((cell) => scores[cell] > LEAST_DETECTOR_SCORE);
  const views: SquareView[] = [];
  for (const cell of cells.sort((a, b) => scores[b] - scores[a])) {
    const values = answer.subarray(VALUES_PER_CELL * cell);
    const [x, y] = [(cell % CELLS_ACROSS) + 0.5, Math.floor(cell / CELLS_ACROSS) + 0.5];
    const [centre, ...eyes] = [0, 4, 6].map((at) =>
      pointInView(whole, x / CELLS_ACROSS + values[at] / SIDE_PX, y / CELLS_ACROSS + values[at + 1] / SIDE_PX),
    );
    const isKnown = views.some((view) => distanceBetween(view.centre, centre) < view.sidePx / MESH_VIEW_FACES / 2);
    if (!isKnown) views.push(viewOfFace(centre, (Math.max(values[2], values[3]) * whole.sidePx) / SIDE_PX, eyes));
  }
  return views.slice(0, MOST_FACES);
}

function* fitMesh(photo: Picture, view: SquareView): Task<{ face: Face; score: number } | undefined> {
  const answer = yield* askAbout('face-mesh', photo, view);
  if (!answer) return undefined;
  const face = faceOfMesh((index) =>
    pointInView(view, answer[VALUES_PER_POINT * index] / SIDE_PX, answer[VALUES_PER_POINT * index + 1] / SIDE_PX),
  );
  return { face, score: answer[answer.length - 1] };
}

/** The people's faces in a photo, in its pixels, largest first. There are none when the models cannot run. */
export function* findFaces(photo: Picture): Task<Face[]> {
  const faces: Face[] = [];
  for (const view of yield* detect(photo)) {
    const first = yield* fitMesh(photo, view);
    if (!first || first.score < LEAST_FIRST_MESH_SCORE) continue;
    // The first fit frames the face better than the detector did, so a second one lies closer on lids and lips.
    const { box, eyes } = first.face;
    const fit = yield* fitMesh(photo, viewOfFace(centreOf(box), longestSide(box), eyes));
    if (!fit || fit.score < LEAST_MESH_SCORE) continue;
    if (faces.every((face) => distanceToBounds(face.box, fit.face.nose) > 0)) faces.push(fit.face);
  }
  return faces.sort((a, b) => longestSide(b.box) - longestSide(a.box));
}
