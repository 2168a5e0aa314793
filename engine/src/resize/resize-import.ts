import { centrePattern } from '../formats/centre-pattern';
import type { ImportedArtwork, StitchSettings } from '../model/artwork';
import type { Pattern } from '../model/pattern';
import type { Task } from '../tasks/task';
import { dropThreads } from './drop-threads';

export function* resizeImport(artwork: ImportedArtwork, { scalePct, droppedThreads }: StitchSettings): Task<Pattern> {
  const source = centrePattern(dropThreads(artwork, droppedThreads));
  if (scalePct === 100) return source;
  yield { step: 'Resizing', fraction: 0 };
  const scaled = (units: number): number => Math.trunc((units * scalePct) / 100);
  return { ...source, x: source.x.map(scaled), y: source.y.map(scaled) };
}
