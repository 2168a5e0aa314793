import type { Picture } from '@embroidery/engine/lib';
import { normalizeText } from '@embroidery/engine/text';
import { strToU8 } from 'fflate';
import { sha256Hex } from '@/services/crypto';

// A credit buys a content hash for good, so what goes into one must never change.
async function hashOf(description: unknown[], bytes: Uint8Array): Promise<string> {
  return sha256Hex(strToU8(JSON.stringify([...description, await sha256Hex(bytes)])));
}

export function pictureHash({ width, height, rgba }: Picture, removeBackground: boolean): Promise<string> {
  return hashOf(['picture', width, height, removeBackground], rgba);
}

export function textHash(text: string, fontBytes: Uint8Array): Promise<string> {
  return hashOf(['text', normalizeText(text)], fontBytes);
}
