import { z } from 'zod';
import { EDGE_KINDS } from './choices';
import { FABRICS } from './fabric';
import { rgbSchema } from './schema-parts';
import { threadSchema, threadSetSchema } from './thread';

/** How an Element or a whole Design is finished. Without a spool, the engine chooses one. */
export const edgeSchema = z.object({ kind: z.enum(EDGE_KINDS), spool: threadSchema.optional() });
export type Edge = z.infer<typeof edgeSchema>;

/** An edge is new stitching, so it follows the Design's cloth and threads even round an opened file. */
export const edgeSettingsSchema = edgeSchema.extend({
  fabric: z.enum(FABRICS),
  threadSet: threadSetSchema,
  clothRgb: rgbSchema.optional(),
});
export type EdgeSettings = z.infer<typeof edgeSettingsSchema>;

export type SharedEdge = EdgeSettings & { isLettering: boolean };
