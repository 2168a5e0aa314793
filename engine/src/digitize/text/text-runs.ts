/// <reference path="./unicode-properties.d.ts" />
import bidiFactory, { type Bidi } from 'bidi-js';
import { getScript } from 'unicode-properties';

const SHARED_SCRIPTS = ['Common', 'Inherited', 'Unknown'];

/** A stretch of one script and direction, which is what a shaper can take. */
export interface TextRun {
  text: string;
  direction: 'ltr' | 'rtl';
  script?: string;
}

interface GrowingRun {
  text: string;
  start: number;
  level: number;
  script?: string;
}

let bidi: Bidi | undefined;

/** Splits a line into runs, listed from left to right. */
export function textRuns(line: string): TextRun[] {
  bidi ??= bidiFactory();
  const embedding = bidi.getEmbeddingLevels(line);
  const runs: GrowingRun[] = [];
  let start = 0;
  for (const character of line) {
    const level = embedding.levels[start];
    const named = getScript(character.codePointAt(0)!);
    const script = SHARED_SCRIPTS.includes(named) ? undefined : named;
    let run = runs[runs.length - 1];
    if (run?.level !== level || (script && run.script && script !== run.script)) {
      run = { text: '', start, level };
      runs.push(run);
    }
    run.text += (level % 2 === 1 && bidi.getMirroredCharacter(character)) || character;
    run.script ??= script;
    start += character.length;
  }
  const visualOrder = bidi.getReorderedIndices(line, embedding);
  return runs
    .sort((a, b) => visualOrder.indexOf(a.start) - visualOrder.indexOf(b.start))
    .map(({ text, level, script }) => ({ text, script, direction: level % 2 === 1 ? 'rtl' : 'ltr' }));
}
