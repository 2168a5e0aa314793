import { pathToFileURL } from 'node:url';
import { readPageMessage, requestScript } from '../services/cutout-model/messages';
import { expect, test } from './support/app';

const SIDE = 320;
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
  page.on('request', (request) => requests.push(request.url()));
  await page.context().setOffline(true);
  await page.exposeFunction('toApp', (text) => messages.push(text));
  await page.addInitScript('window.ReactNativeWebView = { postMessage: (text) => toApp(text) }');
  await page.goto(PAGE);
  await expect.poll(() => messages.length).toBe(1);
  expect(readPageMessage(messages[0])).toBe('ready');
  const ask = async (rgba) => {
    await page.evaluate(requestScript(rgba));
    await expect.poll(() => messages.length).toBe(2);
    return messages[1];
  };
  return { ask, requests };
}

test("the phone's hidden page finds a subject offline", async ({ page }) => {
  const { ask, requests } = await openPage(page);
  const saliency = readPageMessage(await ask(ballOnGrass()));
  expect(saliency[150 * SIDE + 170]).toBeGreaterThan(230);
  expect(saliency[290 * SIDE + 30]).toBeLessThan(25);
  expect(requests).toEqual([PAGE]);
});

test("the phone's hidden page reports a failure", async ({ page }) => {
  const { ask } = await openPage(page);
  const reply = await ask(new Uint8Array(8));
  expect(JSON.parse(reply).kind).toBe('failed');
  expect(() => readPageMessage(reply)).toThrow(/size/);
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
