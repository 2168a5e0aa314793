// One picture from samples/, saved in the awkward ways that phones and the web save pictures.
import { readFileSync } from 'node:fs';
import { loadSkia } from '../cli/skia';

/** EXIF orientation 6: turn a quarter clockwise to show. */
const EXIF_TURN = Buffer.from('ffe100224578696600004d4d002a00000008000101120003000000010006000000000000', 'hex');
const HEIC_HEADER =
  '000000186674797068656963000000006d69663168656963' +
  '000000306d65746100000000' +
  '00000024697072700000001c6970636f' +
  '0000001469737065000000000000032000000258';

/** File names and their bytes. The subject is the monkey, 0.88 times as wide as it is tall. */
export async function awkwardPictures() {
  const skia = await loadSkia();
  const monkey = skia.MakeImageFromEncoded(readFileSync('samples/logo-monkey.png'));
  const paint = new skia.Paint();

  function encode([width, height], format, draw) {
    const surface = skia.MakeSurface(width, height);
    draw(surface.getCanvas());
    const bytes = Buffer.from(surface.makeImageSnapshot().encodeToBytes(skia.ImageFormat[format], 90));
    surface.delete();
    return bytes;
  }
  function drawMonkey(canvas, x, y, height) {
    const whole = skia.XYWHRect(0, 0, monkey.width(), monkey.height());
    const place = skia.XYWHRect(x, y, (height * monkey.width()) / monkey.height(), height);
    canvas.drawImageRectOptions(monkey, whole, place, skia.FilterMode.Linear, skia.MipmapMode.Linear, paint);
  }
  function onWhite(canvas, height = 500) {
    canvas.clear(skia.WHITE);
    drawMonkey(canvas, 0.3 * height, 0.1 * height, height);
  }
  function screenshot(canvas) {
    canvas.clear(skia.Color(18, 18, 18));
    for (let square = 0; square < 50 * 40; square++) {
      const [column, row] = [square % 50, Math.floor(square / 50)];
      paint.setColor((column + row) % 2 ? skia.WHITE : skia.Color(204, 204, 204));
      canvas.drawRect(skia.XYWHRect(16 * column, 500 + 16 * row, 16, 16), paint);
    }
    drawMonkey(canvas, 150, 560, 500);
  }

  const sideways = encode([600, 800], 'JPEG', (canvas) => {
    canvas.translate(0, 800);
    canvas.rotate(-90, 0, 0);
    onWhite(canvas);
  });
  const transparent = encode([800, 600], 'PNG', (canvas) => drawMonkey(canvas, 150, 50, 500));
  const oversized = Buffer.from(transparent);
  oversized.writeUInt32BE(13_000, 16);
  oversized.writeUInt32BE(10_000, 20);
  return {
    'exif-turned.jpg': Buffer.concat([sideways.subarray(0, 2), EXIF_TURN, sideways.subarray(2)]),
    'really-png.jpg': transparent,
    'lossy.webp': encode([800, 600], 'WEBP', (canvas) => onWhite(canvas)),
    'twelve-megapixels.jpg': encode([4000, 3000], 'JPEG', (canvas) => onWhite(canvas, 2500)),
    'screenshot.jpg': encode([800, 1700], 'JPEG', screenshot),
    'icon.png': encode([32, 32], 'PNG', (canvas) => drawMonkey(canvas, 2, 0, 32)),
    'strip.png': encode([6000, 60], 'PNG', (canvas) => {
      for (let x = 0; x < 6000; x += 80) drawMonkey(canvas, x, 0, 60);
    }),
    'one-colour.png': encode([800, 600], 'PNG', (canvas) => canvas.clear(skia.RED)),
    'all-clear.png': encode([800, 600], 'PNG', (canvas) => canvas.clear(skia.TRANSPARENT)),
    'half.jpg': sideways.subarray(0, sideways.length >> 1),
    'half.png': transparent.subarray(0, transparent.length >> 1),
    'oversized.png': oversized,
    'phone.heic': Buffer.from(HEIC_HEADER, 'hex'),
    'letter.jpg': Buffer.from('Dear customer, this is not a picture.'),
  };
}
