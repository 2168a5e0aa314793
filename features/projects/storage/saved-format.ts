import { artworkSchema, cutOutSchema, sewnElementSchema } from '@embroidery/engine/design';
import { z } from 'zod';
import { pack, unpack } from '@/utils/packing';
import type { Attachments } from '../types';
import { DamagedProjectError, NewerFormatError } from './errors';

/** Raise this with any change to a saved schema that old files would not meet, and add a migration. */
export const FORMAT_VERSION = 2;

const envelopeSchema = z.object({ formatVersion: z.int(), content: z.unknown() });

export function parseSaved<Content>(schema: z.ZodType<Content>, content: unknown): Content {
  const parsed = schema.safeParse(content);
  if (!parsed.success) throw new DamagedProjectError(parsed.error);
  return parsed.data;
}

export function wrap(content: unknown): Uint8Array {
  return pack({ formatVersion: FORMAT_VERSION, content });
}

export function unwrap(bytes: Uint8Array): z.infer<typeof envelopeSchema> {
  const envelope = parseSaved(envelopeSchema, unpack(bytes));
  if (envelope.formatVersion > FORMAT_VERSION) throw new NewerFormatError();
  return envelope;
}

interface Coding<Content> {
  extension: string;
  write: (content: Content) => Uint8Array;
  read: (bytes: Uint8Array) => Content;
}

function asBytes(extension: string): Coding<Uint8Array> {
  return { extension, write: (bytes) => bytes, read: (bytes) => bytes };
}

function asData<Content>(schema: z.ZodType<Content>): Coding<Content> {
  return { extension: 'bin', write: wrap, read: (bytes) => parseSaved(schema, unwrap(bytes).content) };
}

export const CODINGS: { [Kind in keyof Attachments]: Coding<Attachments[Kind]> } = {
  source: asBytes('raw'),
  cutOut: asData(cutOutSchema),
  artwork: asData(artworkSchema),
  stitches: asData(sewnElementSchema),
  thumbnail: asBytes('png'),
};
