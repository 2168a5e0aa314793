import { undecodablePictureError } from '@embroidery/engine/formats';
import { Skia } from '@shopify/react-native-skia';
import { runJob } from '@/services/engine';

/** An SVG file drawn at the working size, as PNG bytes. */
export async function svgWorkingCopy(bytes: Uint8Array): Promise<Uint8Array<ArrayBuffer>> {
  const { markup, width, height } = await runJob('svg', { bytes });
  const svg = Skia.SVG.MakeFromString(markup, Skia.FontMgr.System());
  const surface = Skia.Surface.Make(width, height);
  try {
    if (!svg || !surface) throw undecodablePictureError({ format: 'SVG', width, height });
    surface.getCanvas().drawSvg(svg, width, height);
    return new Uint8Array(surface.makeImageSnapshot().encodeToBytes());
  } finally {
    surface?.dispose();
    svg?.dispose();
  }
}
