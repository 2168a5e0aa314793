import type { Artwork } from '../design/artwork';
import type { SewnElement, SewSettings } from '../design/sewn-element';
import type { Task } from '../lib/tasks/task';
import { withHandwork } from '../sew/handwork';
import { sewElement } from '../sew/sew-element';

export function* sew({ artwork, settings }: { artwork: Artwork; settings: SewSettings }): Task<SewnElement> {
  return yield* withHandwork(yield* sewElement(artwork, settings));
}
