import type { HoopField } from '../../design/design';
import type { ColourBlock, Pattern } from '../../design/pattern';
import type { Bounds } from '../../lib/geometry/bounds';
import type { Task } from '../../lib/tasks/task';

/** A design that is ready to write: in its final position, with no stitch longer than the format allows. */
export interface PreparedDesign {
  pattern: Pattern;
  blocks: ColourBlock[];
  bounds: Bounds;
  /** Printable ASCII, of any length. */
  name: string;
  /** Present only where the positions are measured from this hoop's centre and lie inside it. */
  hoop?: HoopField;
}

export interface EncodedFile {
  /** Lower case, without the dot. */
  extension: string;
  bytes: Uint8Array;
}

export interface FormatWriter {
  /** The design's own file comes first, then any companions. */
  write(design: PreparedDesign): Task<EncodedFile[]>;
}
