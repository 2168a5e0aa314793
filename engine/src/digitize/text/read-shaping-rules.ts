import type { Task } from '../../lib/tasks/task';
import { readingFont, type Font } from './open-font';

/** Features that no shaper applies unasked. Their rules are often the bulk of a font's. */
const OPTIONAL_FEATURES = /^(ss\d\d|cv\d\d|aalt|salt|swsh|dlig|smcp|c2sc|case|ordn|sups|subs|sinf|zero|.num)$/;

/** The part of a GSUB or GPOS table that fontkit's types leave out. */
interface RuleTable {
  featureList: { tag: string; feature: { lookupListIndexes: number[] } }[];
  lookupList: { get(index: number): unknown };
}

/** fontkit decodes a font's rules at its first layout, in one long stretch. This has it do so a little at a time. */
export function* readShapingRules({ face }: Font): Task<void> {
  // The metrics bring in the name of every glyph.
  readingFont(() => face.ascent);
  yield;
  for (const tag of ['GSUB', 'GPOS'] as const) {
    const table = (face as unknown as Partial<Record<typeof tag, RuleTable>>)[tag];
    const features = table?.featureList?.filter((record) => !OPTIONAL_FEATURES.test(record.tag)) ?? [];
    for (const index of new Set(features.flatMap(({ feature }) => feature?.lookupListIndexes ?? []))) {
      readingFont(() => table!.lookupList.get(index));
      yield;
    }
  }
}
