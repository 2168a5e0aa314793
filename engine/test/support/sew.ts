import { finish } from '../../src/lib/tasks/task';
import { sewElement } from '../../src/sew/sew-element';
import { DEFAULT_THREAD_SET } from '../../src/spools/thread-set';

/** An edit of every Part of one colour. */
export const colourEdit = (rgb, choice) => ({ target: { place: { x: 0, y: 0 }, rgb, reach: 'colour' }, choice });

export const dropColour = (rgb) => colourEdit(rgb, { isSewn: false });

/** Sews an Artwork at 100% on woven cloth in Brother's threads, unless `changes` say otherwise. */
export function sew(artwork, changes = {}) {
  const settings = { scalePct: 100, edits: [], fabric: 'woven', threadSet: DEFAULT_THREAD_SET, ...changes };
  return finish(sewElement(artwork, settings));
}
