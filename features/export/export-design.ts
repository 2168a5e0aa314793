import { unusedName, type MachineFormat } from '@embroidery/engine/formats';
import type { JobResult } from '@embroidery/engine/jobs';
import type { RunOptions } from '@embroidery/engine/lib';
import { zipSync } from 'fflate';
import type { StitchedProject } from '@/features/projects/design';
import { updateProject } from '@/features/projects/repository';
import { newId } from '@/services/crypto';
import { runJob } from '@/services/engine';
import type { Delivery, OutgoingFile, PickedFolder } from '@/services/outgoing-file';
import { shareFile } from '@/services/sharing';
import { choiceToKeep, type ExportChoice } from './export-choice';

export type ExportRequest = StitchedProject & ExportChoice;

/** Encodes the very Pattern that the editor draws. */
export function writeDesign(
  { project, placed }: Pick<StitchedProject, 'project' | 'placed'>,
  format: MachineFormat,
  options?: RunOptions,
): Promise<JobResult<'write'>> {
  return runJob('write', { pattern: placed, format, name: project.name, hoop: project.design.hoop }, options);
}

async function machineFiles(request: ExportRequest, baseName: string): Promise<OutgoingFile[]> {
  const { files } = await writeDesign(request, request.format);
  return files.map(({ extension, bytes }) => ({ name: `${baseName}.${extension}`, bytes }));
}

/** Only a file that is known to have left counts as an export. It has left even if the phone has no room to note that. */
async function record(request: ExportRequest, fileName: string, delivery: Delivery): Promise<void> {
  if (delivery === 'cancelled') return;
  const { project, format } = request;
  const entry = { id: newId(), designId: project.id, format, fileName, exportedAt: new Date().toISOString() };
  await updateProject(project.id, ({ exports }) => ({
    lastExport: choiceToKeep(project, request),
    exports: delivery === 'shared' ? exports : [...exports, entry],
  })).catch(() => undefined);
}

/** Opens the share sheet. It takes one file, so companions travel in a ZIP. */
export async function shareDesign(request: ExportRequest): Promise<void> {
  const files = await machineFiles(request, request.baseName);
  if (files.length === 1) return record(request, files[0].name, await shareFile(files[0]));
  const name = `${request.baseName}.zip`;
  const bytes = zipSync(Object.fromEntries(files.map((file) => [file.name, file.bytes])), { level: 0 });
  return record(request, name, await shareFile({ name, bytes }, 'application/zip'));
}

/** Overwrites nothing, and gives the file's name once it has been written and read back. */
export async function saveDesignTo(folder: PickedFolder, request: ExportRequest): Promise<string> {
  const files = await machineFiles(request, unusedName(request.baseName, folder.fileNames));
  await record(request, files[0].name, folder.write(files));
  return files[0].name;
}
