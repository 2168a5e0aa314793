import { describeColour, designGap, type NamedColour } from '../../lib/colour/family';
import { joinClosest, type JoinedColours } from '../../lib/colour/join-closest';
import { joinColours, type PictureColour } from '../../lib/colour/picture-colour';
import type { Task } from '../../lib/tasks/task';

/** How far, in about CIEDE2000, the rarer of two colours must be from the other to stay a colour of its own. */
type NeededGap<Colour> = (minor: Colour, major: Colour) => number;

/** Joins the colours that are too alike, and more if need be, so that there are at most `mostCount`. */
export function joinAlike<Colour extends PictureColour>(
  colours: Colour[],
  neededGap: NeededGap<Colour>,
  mostCount: number,
): Task<JoinedColours<Colour>> {
  const withName = (colour: Colour): Colour & { named: NamedColour } => ({
    ...colour,
    named: describeColour(colour.lab),
  });
  return joinClosest(colours.map(withName), {
    distinctness: (one, other) =>
      designGap(one.named, other.named) / (one.share < other.share ? neededGap(one, other) : neededGap(other, one)),
    join: (one, other) => withName(joinColours(one, other)),
    mostCount,
  });
}
