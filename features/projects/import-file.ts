import { artworkFromPattern } from '@embroidery/engine/design';
import { checkFileSize, decodePattern } from '@embroidery/engine/jobs';
import { InputError, runTask } from '@embroidery/engine/lib';
import { renderThumbnail } from '@/components/stitches/render-thumbnail';
import { useSewingDefaults } from '@/features/machines/stores/sewing-defaults';
import { newId } from '@/services/crypto';
import type { PickedDocument } from '@/services/picked-document';
import { projectNameOfFile } from './project-name';
import { createProject } from './repository';
import type { Project } from './types';

const COLOUR_FILE = /\.inf$/i;
const COMPANION_FILE = /\.(inf|bmp)$/i;

function readWithinLimit(document: PickedDocument): Promise<Uint8Array> {
  checkFileSize(document.sizeBytes);
  return document.read();
}

/** Makes a project of one machine file. An EXP may come with its companions, whose `.inf` gives the colours. */
export async function importMachineFile(documents: PickedDocument[]): Promise<Project> {
  const designs = documents.length > 1 ? documents.filter(({ name }) => !COMPANION_FILE.test(name)) : documents;
  if (designs.length !== 1) throw new InputError('Choose one design at a time. An EXP may come with its INF file.');
  const [design] = designs;
  const colours = documents.find((document) => document !== design && COLOUR_FILE.test(document.name));
  const source = await readWithinLimit(design);
  const inf = colours && (await readWithinLimit(colours));
  const pattern = await runTask(decodePattern(source, { fileName: design.name, inf }));
  const { fabric } = useSewingDefaults.getState();
  const thumbnail = await renderThumbnail(pattern, fabric).catch(() => undefined);
  return createProject(
    {
      name: projectNameOfFile(design.name),
      sourceType: 'file',
      design: { id: newId(), threads: pattern.threads, stitchedWith: { scalePct: 100, fabric, droppedThreads: [] } },
    },
    { source, pattern, artwork: artworkFromPattern(pattern), thumbnail },
  );
}
