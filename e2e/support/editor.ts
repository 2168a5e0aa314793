import { PatternBuilder } from '../../engine/src/design/pattern-builder';
import { encodePattern } from '../../engine/src/formats/encode';
import { finish } from '../../engine/src/lib/tasks/task';
import { chooseMachine, expect } from './app';
import { startWith } from './designs';

const BLUE = { rgb: '#0a55a3', name: 'Blue', code: '', brand: '' };
const GREEN = { rgb: '#00673e', name: 'Green', code: '', brand: '' };

/** Two bars of satin, 30 mm tall in all. Neither is red, so any red on the canvas is the warning. */
export function barsFile(widthMm, format = 'PES') {
  const builder = new PatternBuilder();
  [-150, 100].forEach((top, threadIndex) => {
    builder.startBlock(threadIndex);
    for (let step = 0; step <= widthMm * 5; step++) builder.hole(2 * step - widthMm * 5, top + (step % 2) * 50);
  });
  const [{ extension, bytes }] = finish(encodePattern(builder.build([BLUE, GREEN]), { format, name: 'Bars' })).files;
  return { name: `Bars.${extension}`, mimeType: 'application/octet-stream', buffer: Buffer.from(bytes) };
}

export const canvas = (page) => page.getByRole('img', { name: /^Design,/ });
export const field = (page, label) => page.getByRole('textbox', { name: label });
export const drawn = (page) => expect(canvas(page)).toHaveAttribute('aria-busy', 'false');

export async function openBars(page, widthMm, format?) {
  await page.goto('/');
  await chooseMachine(page, 'Brother', /100 x 100 mm/);
  await startWith(page, 'Embroidery file', barsFile(widthMm, format));
  await drawn(page);
}

/** Where a colour lies on the upper part of the canvas, which no banner covers. */
export async function findColour(page, rgb) {
  const box = await canvas(page).boundingBox();
  const png = await page.screenshot({ clip: { ...box, height: box.height * 0.7 } });
  return page.evaluate(
    async ([base64, wanted, top]) => {
      const image = await createImageBitmap(await (await fetch(`data:image/png;base64,${base64}`)).blob());
      const context = new OffscreenCanvas(image.width, image.height).getContext('2d');
      context.drawImage(image, 0, 0);
      const { data } = context.getImageData(0, 0, image.width, image.height);
      const found = { count: 0, x: 0, y: 0 };
      for (let i = 0; i < data.length / 4; i++) {
        if (wanted.some((value, channel) => Math.abs(data[4 * i + channel] - value) > 40)) continue;
        found.count++;
        found.x += i % image.width;
        found.y += Math.floor(i / image.width);
      }
      return { count: found.count, x: found.x / found.count, y: top + found.y / found.count };
    },
    [png.toString('base64'), rgb, box.y],
  );
}

/** Scrolls the sheet, whose lower rows lie off the screen until it is raised. */
export const tapInSheet = (locator) => locator.dispatchEvent('click');
