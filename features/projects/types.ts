import type { Artwork, Fabric, Pattern, Position, StitchSettings, Thread } from '@embroidery/engine/design';
import type { MachineFormat } from '@embroidery/engine/formats';
import type { StyleChoice, SubjectEdits } from '@embroidery/engine/jobs';
import type { ChartId } from '@embroidery/engine/spools';
import type { SourceType } from '@/constants/routes';
import type { MachineChoice } from '@/features/machines/types';

export type ProjectStatus = 'draft' | 'digitized' | 'exported';

export type Placement = MachineChoice & Position & StitchSettings;

/** Drops and swaps name the spool that the engine chose, so they hold when a change makes it choose again. */
interface SewingChoices {
  fabric: Fabric;
  chartId: ChartId;
  droppedSpools: string[];
  swaps: Record<string, Thread>;
}

export interface PictureRecipe extends SewingChoices, SubjectEdits {
  kind: 'picture';
  removeBackground: boolean;
  style: StyleChoice;
  /** The longest side. Until it is set, the hoop decides. */
  sizeMm?: number;
  threadCount?: number;
}

export interface TextRecipe extends SewingChoices {
  kind: 'text';
  text: string;
  fontId: string;
  capHeightMm: number;
  thread: Thread;
}

/** The choices made in Prepare, which turn the source into the Artwork. */
export type Recipe = PictureRecipe | TextRecipe;

export interface Design {
  id: string;
  /** What was paid for. An opened file has none, and is never charged. */
  contentHash?: string;
  /** The Artwork's threads after the user's swaps. They stand in for the saved Artwork's and Pattern's own. */
  threads: Thread[];
  /** What the saved Pattern was made for; the placement may have moved on since. */
  stitchedWith: StitchSettings;
}

export interface ExportRecord {
  id: string;
  designId: string;
  format: MachineFormat;
  fileName: string;
  exportedAt: string;
}

/** The large parts of a project, each a file in its folder. */
export interface Attachments {
  /** The picture as a PNG, the font, or the opened machine file. */
  source: Uint8Array;
  artwork: Artwork;
  pattern: Pattern;
  /** A PNG. */
  thumbnail: Uint8Array;
}

export interface Project {
  id: string;
  name: string;
  sourceType: SourceType;
  createdAt: string;
  updatedAt: string;
  /** An opened file has none. */
  recipe?: Recipe;
  /** A project without a design is a draft. */
  design?: Design;
  placement: Placement;
  /** The colour of the cloth that the design is shown on, once the user has picked one. */
  clothRgb?: string;
  exports: ExportRecord[];
  files: Partial<Record<keyof Attachments, string>>;
}

/** What Home needs of a project. */
export interface ProjectSummary {
  id: string;
  name: string;
  updatedAt: string;
  status: ProjectStatus | 'damaged';
  format?: MachineFormat;
  thumbnailPath?: string;
}
