import { strFromU8, unzlibSync } from 'fflate';

const PNG_SIGNATURE_BYTES = 8;
/** Length and type before a chunk's data, and a checksum after. */
const CHUNK = { headBytes: 8, checksumBytes: 4 };
const ICC = { tagCountAt: 128, tagBytes: 12, typeHeadBytes: 8, one: 65536 };
/** The X of the red primary, which tells the spaces apart: sRGB's is 0.436, and Adobe RGB's 0.610. */
const P3_RED_X = 0.515;
const PRIMARY_TOLERANCE = 0.005;
/** Display P3's primaries and sRGB's curve, as a `cICP` chunk numbers them. */
const P3_CODES = [12, 13];

const viewOf = (bytes: Uint8Array) => new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
const nameAt = (bytes: Uint8Array, at: number) => strFromU8(bytes.subarray(at, at + 4), true);

function findChunk(png: Uint8Array, type: string): Uint8Array | undefined {
  for (let at = PNG_SIGNATURE_BYTES; at + CHUNK.headBytes <= png.length;) {
    const start = at + CHUNK.headBytes;
    const end = start + viewOf(png).getUint32(at);
    if (nameAt(png, at + 4) === type) return png.subarray(start, end);
    at = end + CHUNK.checksumBytes;
  }
}

function redPrimaryX(profile: Uint8Array): number | undefined {
  const view = viewOf(profile);
  for (let tag = 0; tag < view.getUint32(ICC.tagCountAt); tag++) {
    const at = ICC.tagCountAt + 4 + tag * ICC.tagBytes;
    const dataAt = view.getUint32(at + 4);
    if (nameAt(profile, at) === 'rXYZ') return view.getInt32(dataAt + ICC.typeHeadBytes) / ICC.one;
  }
}

/** An iPhone writes its working copies in sRGB or in Display P3, whatever the original was in. */
export function isDisplayP3(png: Uint8Array): boolean {
  const codes = findChunk(png, 'cICP');
  if (codes) return P3_CODES.every((code, index) => codes[index] === code);
  const chunk = findChunk(png, 'iCCP');
  if (!chunk) return false;
  try {
    // The profile follows its name, a zero and the number of its compression.
    const redX = redPrimaryX(unzlibSync(chunk.subarray(chunk.indexOf(0) + 2)));
    return redX !== undefined && Math.abs(redX - P3_RED_X) < PRIMARY_TOLERANCE;
  } catch {
    // As any viewer does, take a damaged profile for sRGB.
    return false;
  }
}
