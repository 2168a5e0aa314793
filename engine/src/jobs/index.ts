import type { Artwork, ImportedArtwork } from '../design/artwork';
import { measureBounds } from '../design/centre-pattern';
import type { CutOut } from '../design/cut-out';
import { importedArtwork } from '../design/parts';
import type { PlacedPattern } from '../design/place-pattern';
import type { SewnElement, SewSettings } from '../design/sewn-element';
import { digitizePicture, type PictureRequest } from '../digitize/digitize-picture';
import { findSubject } from '../digitize/subject/subject';
import { checkFont, describeFont } from '../digitize/text/describe-font';
import { previewText } from '../digitize/text/preview-text';
import { digitizeText, type TextRequest } from '../digitize/text/set-text';
import { decodeFile, type DecodeOptions } from '../formats/decode';
import { encodePattern, type EncodedDesign, type EncodeOptions } from '../formats/encode';
import type { MachineFormat } from '../formats/machine-format';
import { prepareSvg } from '../formats/pictures/prepare-svg';
import { writeSheet } from '../formats/sheet/write-sheet';
import { openZip } from '../formats/zip/open-zip';
import type { Task } from '../lib/tasks/task';
import { adviseThreads } from '../sew/advise-threads';
import { composeDesign } from '../sew/compose/compose-design';
import { composePattern } from '../sew/compose/compose-pattern';
import { withHandwork } from '../sew/handwork';
import { describePart, pickPart, unsewnParts } from '../sew/inspect';
import { sewElement } from '../sew/sew-element';

export type { ShownPart } from '../sew/inspect';

function* digitize(request: PictureRequest | TextRequest): Task<{ artwork: Artwork; cutOut?: CutOut }> {
  if ('picture' in request) return yield* digitizePicture(request);
  return { artwork: yield* digitizeText(request) };
}

function* sew({ artwork, settings }: { artwork: Artwork; settings: SewSettings }): Task<SewnElement> {
  return yield* withHandwork(yield* sewElement(artwork, settings));
}

function* read({
  bytes,
  ...options
}: DecodeOptions & { bytes: Uint8Array }): Task<{ artwork: ImportedArtwork; format: MachineFormat }> {
  const { pattern, format, notes } = yield* decodeFile(bytes, options);
  return { artwork: { ...importedArtwork(pattern, yield* measureBounds(pattern)), notes }, format };
}

function* write({ elements, ...options }: EncodeOptions & { elements: PlacedPattern[] }): Task<EncodedDesign> {
  return yield* encodePattern(yield* composePattern(elements), options);
}

/** Everything that the app and the command ask of the engine. Requests and results are plain data. */
export const JOBS = {
  svg: prepareSvg,
  subject: findSubject,
  digitize,
  sew,
  advise: adviseThreads,
  pick: pickPart,
  describe: describePart,
  unsewn: unsewnParts,
  compose: composeDesign,
  unzip: openZip,
  read,
  write,
  sheet: writeSheet,
  previewText,
  describeFont,
  checkFont,
};

export type JobName = keyof typeof JOBS;
export type JobRequest<Name extends JobName> = Parameters<(typeof JOBS)[Name]>[0];
export type JobResult<Name extends JobName> =
  ReturnType<(typeof JOBS)[Name]> extends Task<infer Result> ? Result : never;

export function startJob<Name extends JobName>(name: Name, request: JobRequest<Name>): Task<JobResult<Name>> {
  return (JOBS[name] as (request: JobRequest<Name>) => Task<JobResult<Name>>)(request);
}
