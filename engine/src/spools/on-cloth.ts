import type { Edge } from '../design/edge';
import { patternFacts } from '../design/pattern-facts';
import { spoolKey } from '../design/same-spool';
import type { SewnElement, ThreadRow } from '../design/sewn-element';
import { colourDifference } from '../lib/colour/difference';
import { labOfHex } from '../lib/colour/lab';

/** In CIEDE2000: under the first, only its sheen tells thread from cloth; from the second on, letters read at a glance. */
const VANISHING_DIFFERENCE = 12;
const CLEAR_DIFFERENCE = 30;
/** A painting's lesser threads lie among the others, where they show whatever the cloth. */
const LEAST_BLENDED_SHARE_PCT = 20;

export function vanishesOn(threadRgb: string, clothRgb: string): boolean {
  return colourDifference(labOfHex(threadRgb), labOfHex(clothRgb)) < VANISHING_DIFFERENCE;
}

export function showsWellOn(threadRgb: string, clothRgb: string): boolean {
  return colourDifference(labOfHex(threadRgb), labOfHex(clothRgb)) >= CLEAR_DIFFERENCE;
}

/** The first thread that will not show. A knockdown is meant to vanish, and a patch is sewn on a cloth of its own. */
export function hiddenRow(
  { rows, pattern }: Pick<SewnElement, 'rows' | 'pattern'>,
  clothRgb: string,
  edge?: Edge,
): ThreadRow | undefined {
  if (edge?.kind === 'patch') return undefined;
  const sharePctOf = ({ thread }: ThreadRow): number =>
    patternFacts(pattern).threadSharesPct[pattern.threads.map(spoolKey).indexOf(spoolKey(thread))];
  return rows.find((row) => {
    const { thread, isSewn, isEdge, isBlended } = row;
    if (!isSewn || thread.isStandIn || thread.appliqueStep || (isEdge && edge?.kind === 'knockdown')) return false;
    return vanishesOn(thread.rgb, clothRgb) && (!isBlended || sharePctOf(row) >= LEAST_BLENDED_SHARE_PCT);
  });
}

export function hiddenWarning({ thread }: ThreadRow): string {
  return `${thread.name} will hardly show on this cloth.`;
}
