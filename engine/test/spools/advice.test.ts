import { expect, test } from 'vitest';
import { finish } from '../../src/lib/tasks/task';
import { adviseThreads } from '../../src/sew/advise-threads';
import { paintingError } from '../../src/spools/blends/blend-error';
import { CHART_SPOOLS } from '../../src/spools/charts';
import { trueColourThread } from '../../src/spools/true-colour';
import { blockColours } from '../formats/designs';
import { paint, petAt, photoOf } from '../sew/painting/photos';
import { bars } from './bars';

const DRAWER = { kind: 'own', spools: ['#000000', '#ffffff', '#e02020', '#2040c0', '#208030'].map(trueColourThread) };
const advise = (artwork, threadSet) => finish(adviseThreads({ artwork, threadSet }));

test('says nothing where the set suits the picture, or is true colours', () => {
  expect(advise(bars(['#080808', '#d82028', '#fcfcfc']), DRAWER)).toBeUndefined();
  expect(advise(bars(['#ffd000', '#8030a0']), { kind: 'true' })).toBeUndefined();
});

test('names a real spool for each colour that the drawer lacks, and previews all three sets', () => {
  const { helpers, options } = advise(bars(['#ffd000', '#000000', '#702090']), DRAWER);
  expect(helpers.map(({ rgb }) => trueColourThread(rgb).name).sort()).toEqual(['Purple', 'Yellow']);
  expect(CHART_SPOOLS).toEqual(expect.arrayContaining(helpers));
  expect(options.map(({ kind }) => kind)).toEqual(['own', 'helped', 'true']);
  expect(blockColours(options[1].pattern).sort()).toEqual(['#000000', ...helpers.map(({ rgb }) => rgb)].sort());
  expect(blockColours(options[2].pattern).sort()).toEqual(['#000000', '#702090', '#ffd000']);
});

test('a pet is sewn from five spools, and two to four more bring it much nearer', () => {
  const artwork = paint(photoOf(petAt));
  const { helpers, options } = advise(artwork, DRAWER);
  const [own, helped] = options.map(({ pattern }) => finish(paintingError(artwork.keyColours, pattern.threads)));
  expect(DRAWER.spools).toEqual(expect.arrayContaining(options[0].pattern.threads));
  expect([2, 3, 4]).toContain(helpers.length);
  expect(helped).toBeLessThan(0.6 * own);
});
