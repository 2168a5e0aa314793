import { z } from 'zod';
import { boundsSchema, pointSchema } from './schema-parts';

const line = z.array(pointSchema);

/** Pairs start with the one on the left of an upright face's picture. */
const faceLinesSchema = z.object({
  /** A ring from the top of the forehead, clockwise on screen. Its middle point is the chin. */
  oval: line,
  /** Rings between the lids, from the outer corner along the upper lid. The middle point is the inner corner. */
  eyes: z.tuple([line, line]),
  /** Rings, from the outer end along the upper edge. Their second half is the lower edge. */
  brows: z.tuple([line, line]),
  /** An open line round both wings of the nose and under its tip, from left to right. */
  nose: line,
  /** Rings, from the left corner along the upper lip. The middle point is the right corner. */
  lips: line,
  betweenLips: line,
});

/** A person's face. Saved, it is in places from 0 to 1 across and down the whole source. */
export const faceSchema = z.object({
  /** From forehead to chin and cheek to cheek. */
  box: boundsSchema,
  eyes: z.tuple([pointSchema, pointSchema]),
  /** The tip. */
  nose: pointSchema,
  mouth: pointSchema,
  lines: faceLinesSchema,
});
export type Face = z.infer<typeof faceSchema>;
