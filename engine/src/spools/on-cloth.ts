import type { Edge } from '../design/edge';
import type { ThreadRow } from '../design/sewn-element';
import { colourDifference } from '../lib/colour/difference';
import { labOfHex } from '../lib/colour/lab';

/** In CIEDE2000: under the first, only its sheen tells thread from cloth; from the second on, letters read at a glance. */
const VANISHING_DIFFERENCE = 12;
const CLEAR_DIFFERENCE = 30;

export function vanishesOn(threadRgb: string, clothRgb: string): boolean {
  return colourDifference(labOfHex(threadRgb), labOfHex(clothRgb)) < VANISHING_DIFFERENCE;
}

export function showsWellOn(threadRgb: string, clothRgb: string): boolean {
  return colourDifference(labOfHex(threadRgb), labOfHex(clothRgb)) >= CLEAR_DIFFERENCE;
}

/** The first thread that will not show. A knockdown is meant to vanish, and a patch is sewn on a cloth of its own. */
export function hiddenRow(rows: ThreadRow[], clothRgb: string, edge?: Edge): ThreadRow | undefined {
  if (edge?.kind === 'patch') return undefined;
  return rows.find(({ thread, isSewn, isEdge }) => {
    const isMeantToShow = !thread.isStandIn && !thread.appliqueStep && !(isEdge && edge?.kind === 'knockdown');
    return isSewn && isMeantToShow && vanishesOn(thread.rgb, clothRgb);
  });
}

export function hiddenWarning({ thread }: ThreadRow): string {
  return `${thread.name} will hardly show on this cloth.`;
}
