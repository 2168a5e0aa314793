import { pathToFileURL } from 'node:url';
import { questionScript } from '../services/cutout-model/messages';
import { expect, test } from './support/app';

const SIDE = 256;
const PAGE = pathToFileURL('assets/generated/cutout-model.html').href;

/** A red ball on mottled grass. */
function ballOnGrass() {
  const rgba = new Uint8Array(4 * SIDE * SIDE);
  for (let i = 0; i < SIDE * SIDE; i++) {
    const isBall = Math.hypot((i % SIDE) - 170, i / SIDE - 150) < 70;
    rgba.set(isBall ? [210, 40, 30, 255] : [60, 120 + ((i * i) % 31), 50, 255], 4 * i);
  }
  return rgba;
}

/** Opens the phone's page with no network, behind the bridge that react-native-webview gives it. */
async function openPage(page) {
  const messages = [];
  const requests = [];
  page.on('request', (request) => request.url().startsWith('blob:') || requests.push(request.url()));
  await page.context().setOffline(true);
  await page.exposeFunction('toApp', (text) => messages.push(JSON.parse(text)));
  await page.addInitScript('window.ReactNativeWebView = { postMessage: (text) => toApp(text) }');
  await page.goto(PAGE);
  await expect.poll(() => messages.length).toBe(1);
  expect(messages.pop()).toEqual({ kind: 'ready' });
  const ask = async (model, rgba) => {
    await page.evaluate(questionScript({ model, rgba: Buffer.from(rgba).toString('base64') }));
    await expect.poll(() => messages.length).toBe(1);
    const reply = messages.pop();
    return reply.kind === 'answer' ? Buffer.from(reply.bytes, 'base64') : reply;
  };
  return { ask, requests };
}

test("the phone's hidden page runs every model offline", async ({ page }) => {
  const { ask, requests } = await openPage(page);
  const saliency = await ask('saliency', ballOnGrass());
  expect(saliency[150 * SIDE + 170]).toBeGreaterThan(230);
  expect(saliency[230 * SIDE + 30]).toBeLessThan(25);
  const blank = new Uint8Array(4 * 192 * 192);
  expect(await ask('faces', blank)).toHaveLength(4 * 17 * 48 * 48);
  expect(await ask('face-mesh', blank)).toHaveLength(4 * (3 * 468 + 1));
  expect(requests).toEqual([PAGE]);
});

test("the phone's hidden page may reserve no more than 512 MB", async ({ page }) => {
  await openPage(page);
  const canGrowBy = (pages) =>
    page.workers()[0].evaluate((count) => {
      try {
        return new WebAssembly.Memory({ initial: 1, maximum: 65536 }).grow(count) === 1;
      } catch {
        return false;
      }
    }, pages);
  await expect.poll(() => page.workers().length).toBe(1);
  await expect.poll(() => canGrowBy(8192)).toBe(false);
  expect(await canGrowBy(100)).toBe(true);
});

test("the phone's hidden page reports a failure with its reason", async ({ page }) => {
  const { ask } = await openPage(page);
  expect(await ask('saliency', new Uint8Array(8))).toEqual({ kind: 'failed', reason: expect.stringMatching(/square/) });
});

test("the phone's hidden page may not use the network even when there is one", async ({ page, baseURL }) => {
  const { requests } = await openPage(page);
  await page.context().setOffline(false);
  const refusedBy = await page.evaluate(async (address) => {
    const violation = new Promise((resolve) =>
      document.addEventListener('securitypolicyviolation', (event) => resolve(event.effectiveDirective)),
    );
    await fetch(address).catch(() => undefined);
    return violation;
  }, baseURL);
  expect(refusedBy).toBe('connect-src');
  expect(requests).toEqual([PAGE]);
});
