import type { CutOut } from '../../design/cut-out';
import type { Note } from '../../design/note';
import type { Picture } from '../../lib/raster/picture';

/** Past this, one pixel of the source is wider than a few threads and shows as blur. */
const COARSEST_PIXEL_MM = 0.8;
/** A design narrower than this holds no detail that thread can show. */
const LEAST_SIDE_MM = 4;

/** What the user should know before sewing a subject with a longest side of `sizeMm`. */
export function subjectNotes({ width, height }: Picture, { modelFailure }: CutOut, sizeMm: number): Note[] {
  const notes: string[] = [];
  if (modelFailure) notes.push(`The background could only be removed roughly. ${modelFailure}`);
  if (sizeMm / Math.max(width, height) > COARSEST_PIXEL_MM) {
    notes.push(
      'This picture is very small, so its outlines are smoothed. A larger copy would stitch with more detail.',
    );
  }
  const shortSideMm = (sizeMm * Math.min(width, height)) / Math.max(width, height);
  if (shortSideMm < LEAST_SIDE_MM) {
    const measure = `${Math.max(1, Math.round(shortSideMm))} mm ${height < width ? 'tall' : 'wide'}`;
    notes.push(`The detail is too small to stitch: the design is about ${measure}. Crop it, or make it larger.`);
  }
  return notes.map((message) => ({ message }));
}
