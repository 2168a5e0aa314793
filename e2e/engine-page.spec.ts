import { pathToFileURL } from 'node:url';
import { readPicture } from '../cli/read-picture';
import { deliveryScript, messageOfText, messageText } from '../services/engine/bridge-text';
import { HeldValues } from '../services/engine/held-values';
import { expect, test } from './support/app';
import { exportAs, readBack, SAMPLE_LOGO } from './support/designs';
import { field, openBars } from './support/editor';

const PAGE = pathToFileURL('assets/generated/engine.html').href;

/** Opens the phone's page with no network, behind the bridge that react-native-webview gives it. */
async function openPage(page) {
  const [messages, requests] = [[], []];
  const held = new HeldValues(1);
  page.on('request', (request) => requests.push(request.url()));
  await page.context().setOffline(true);
  await page.exposeFunction('toApp', async (text) =>
    messages.push(await messageOfText(text, (base64) => new Uint8Array(Buffer.from(base64, 'base64')))),
  );
  await page.addInitScript('window.ReactNativeWebView = { postMessage: (text) => toApp(text) }');
  await page.goto(PAGE);
  await expect.poll(() => messages).toEqual([{ kind: 'ready' }]);
  const send = async (...sent) => {
    const texts = await Promise.all(
      sent.map((message) => messageText(message, (bytes) => Buffer.from(bytes).toString('base64'))),
    );
    const script = texts.map(deliveryScript).join('');
    await page.evaluate(script);
    return script.length;
  };
  const start = (id, name, request, ...after) => send({ kind: 'start', id, name, data: held.wrap(request) }, ...after);
  const ending = async (id) => {
    const isEnd = (message) => message.id === id && ['done', 'failed'].includes(message.kind);
    await expect.poll(() => messages.some(isEnd)).toBe(true);
    const message = messages.find(isEnd);
    return message.kind === 'done' ? held.unwrap(message.data) : message;
  };
  return { start, ending, requests };
}

test("the phone's hidden page digitizes and sews offline, keeps the Parts, and gives up a cancelled job", async ({
  page,
}) => {
  const { start, ending, requests } = await openPage(page);
  const recipe = { kind: 'picture', removeBackground: true, style: 'logo', sizeMm: 50 };
  await start(1, 'digitize', { picture: await readPicture(SAMPLE_LOGO), recipe });
  const { artwork } = await ending(1);
  const settings = { scalePct: 100, edits: [], fabric: 'woven' };
  expect(await start(2, 'sew', { artwork, settings })).toBeLessThan(300);
  expect((await ending(2)).pattern.x.length).toBeGreaterThan(2000);

  await start(3, 'sew', { artwork, settings: { ...settings, scalePct: 200 } }, { kind: 'cancel', id: 3 });
  expect(await ending(3)).toMatchObject({ kind: 'failed', reason: 'Cancelled' });
  await start(4, 'read', { bytes: new Uint8Array(), fileName: '"); alert(1); ("' });
  expect(await ending(4)).toMatchObject({ isInputError: true, reason: expect.stringContaining('could not be read') });
  expect(requests.filter((url) => !url.startsWith('blob:'))).toEqual([PAGE]);
});

test('neither the page nor its worker may make a request', async ({ page, baseURL }) => {
  await openPage(page);
  await page.context().setOffline(false);
  const reach = (url) =>
    fetch(url, { mode: 'no-cors' }).then(
      () => 'sent',
      () => 'refused',
    );
  expect([await page.evaluate(reach, baseURL), await page.workers()[0].evaluate(reach, baseURL)]).toEqual([
    'refused',
    'refused',
  ]);
});

test('a job whose worker is killed in the middle is finished on the screen’s own thread', async ({ page }) => {
  await openBars(page, 40);
  const [worker] = page.workers().filter((each) => each.url().includes('/engine/'));
  await worker.evaluate(() => {
    const serve = self.onmessage;
    self.onmessage = (event) => {
      serve(event);
      self.close();
    };
  });
  const killed = worker.waitForEvent('close');
  await field(page, 'Scale (%)').fill('200');
  await killed;
  expect(readBack(await exportAs(page)).widthMm).toBeCloseTo(80, 0);
});
