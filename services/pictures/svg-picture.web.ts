import { undecodablePictureError } from '@embroidery/engine/formats';
import { runJob } from '@/services/engine';

/** The web's Skia has no SVG renderer. A browser draws an SVG image without scripts, and fetches nothing for it. */
export async function svgWorkingCopy(bytes: Uint8Array): Promise<Uint8Array<ArrayBuffer>> {
  const { markup, width, height } = await runJob('svg', { bytes });
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(markup)}`;
  await image.decode().catch(() => Promise.reject(undecodablePictureError({ format: 'SVG', width, height })));
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d', { willReadFrequently: true })!.drawImage(image, 0, 0);
  return new Uint8Array(await (await canvas.convertToBlob({ type: 'image/png' })).arrayBuffer());
}
