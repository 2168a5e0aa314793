// A file that declares a schema holds nothing else and the engine imports only its types, so jobs never load zod.
import { z } from 'zod';

export function typedArray<Values>(ArrayType: abstract new (length: number) => Values): z.ZodType<Values> {
  return z.custom<Values>((value) => value instanceof ArrayType);
}

export function gridOf<Values>(
  values: z.ZodType<Values>,
): z.ZodType<{ width: number; height: number; values: Values }> {
  return z.object({ width: z.int(), height: z.int(), values });
}

export const floats = typedArray<Float32Array>(Float32Array);
export const bytes = typedArray<Uint8Array>(Uint8Array);

/** Lower-case `#rrggbb`. */
export const rgbSchema = z.string().regex(/^#[0-9a-f]{6}$/);
export const pointSchema = z.object({ x: z.number(), y: z.number() });
export const boundsSchema = z.object({ minX: z.number(), minY: z.number(), maxX: z.number(), maxY: z.number() });
