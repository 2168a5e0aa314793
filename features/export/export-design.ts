import { colourBlocks, type Pattern } from '@embroidery/engine/design';
import { machineSafeName, type MachineFormat } from '@embroidery/engine/formats';
import { strToU8, zipSync } from 'fflate';
import type { StitchedProject } from '@/features/projects/design';
import { openProject, updateProject } from '@/features/projects/repository';
import { spoolNumber, threadName } from '@/features/threads/spool-words';
import { newId } from '@/services/crypto';
import { runJob } from '@/services/engine';
import type { OutgoingFile, PickedFolder } from '@/services/outgoing-file';
import { shareFile } from '@/services/sharing';

export interface ExportRequest extends StitchedProject {
  format: MachineFormat;
}

async function machineFiles({ project, elements, format }: ExportRequest, baseName: string): Promise<OutgoingFile[]> {
  const { files } = await runJob('write', { elements, format, name: project.name, hoop: project.design.hoop });
  return files.map(({ extension, bytes }) => ({ name: `${baseName}.${extension}`, bytes }));
}

async function record({ project, format }: ExportRequest, fileName: string): Promise<string> {
  const entry = { id: newId(), designId: project.id, format, fileName, exportedAt: new Date().toISOString() };
  await updateProject(project.id, ({ exports }) => ({ exports: [...exports, entry] }));
  return fileName;
}

/** Opens the share sheet and gives the file's name. The sheet takes one file, so companions travel in a ZIP. */
export async function shareDesign(request: ExportRequest): Promise<string> {
  const { name, exports } = await openProject(request.project.id);
  const earlierNames = exports.filter(({ format }) => format === request.format).map(({ fileName }) => fileName);
  const baseName = machineSafeName(name, earlierNames);
  const files = await machineFiles(request, baseName);
  if (files.length === 1) {
    await shareFile(files[0]);
    return record(request, files[0].name);
  }
  const bytes = zipSync(Object.fromEntries(files.map((file) => [file.name, file.bytes])), { level: 0 });
  await shareFile({ name: `${baseName}.zip`, bytes }, 'application/zip');
  return record(request, `${baseName}.zip`);
}

export async function saveDesignTo(folder: PickedFolder, request: ExportRequest): Promise<string> {
  const files = await machineFiles(request, machineSafeName(request.project.name, folder.fileNames));
  folder.write(files);
  return record(request, files[0].name);
}

export function shareSpoolList(projectName: string, pattern: Pattern): Promise<unknown> {
  const lines = colourBlocks(pattern).map(
    ({ thread }, index) => `${index + 1}. ${threadName(thread)} (${spoolNumber(thread)})`,
  );
  const text = [projectName, '', ...lines, ''].join('\n');
  return shareFile({ name: `${machineSafeName(projectName)}-threads.txt`, bytes: strToU8(text) }, 'text/plain');
}
