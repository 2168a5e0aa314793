import AsyncStorage from '@react-native-async-storage/async-storage';
import { formatFor } from '@/features/machines/catalogue';
import { projectSummarySchema, type Project, type ProjectSummary } from '../types';
import { pathInProject } from './hashed-files';
import { deleteProjectFolder, listProjectIds, readRecord } from './project-folder';

// The index only saves Home from opening every project. The folders are the truth: an entry is removed before a save
// and put back after it, and whatever is missing is read from the folder again.
function entryKey(projectId: string): string {
  return `project-index-1/${projectId}`;
}

function statusOf({ design, exports }: Project): ProjectSummary['status'] {
  if (design.elements.length === 0) return 'draft';
  return exports.length > 0 ? 'exported' : 'digitized';
}

export function forgetInIndex(projectId: string): Promise<void> {
  return AsyncStorage.removeItem(entryKey(projectId));
}

export async function noteInIndex(project: Project): Promise<ProjectSummary> {
  const { id, name, updatedAt, thumbnail, exports, machineId, design, sourceFormat } = project;
  const summary: ProjectSummary = {
    id,
    name,
    updatedAt,
    status: statusOf(project),
    format: exports[exports.length - 1]?.format ?? formatFor({ machineId, hoop: design.hoop }),
    sourceFormat,
    fileName: exports[exports.length - 1]?.fileName,
    thumbnailPath: thumbnail && pathInProject(id, thumbnail),
  };
  await AsyncStorage.setItem(entryKey(id), JSON.stringify(summary)).catch(() => undefined);
  return summary;
}

function parseEntry(projectId: string, entry: string | null | undefined): ProjectSummary | undefined {
  try {
    const summary = projectSummarySchema.parse(JSON.parse(entry ?? ''));
    return summary.id === projectId ? summary : undefined;
  } catch {
    return undefined;
  }
}

async function summaryFromFolder(id: string): Promise<ProjectSummary | undefined> {
  try {
    const found = await readRecord(id);
    if (found) return await noteInIndex(found.project);
    await deleteProjectFolder(id);
    return undefined;
  } catch {
    return { id, name: 'Damaged project', updatedAt: '', status: 'damaged' };
  }
}

export async function readIndex(): Promise<ProjectSummary[]> {
  const ids = await listProjectIds();
  const entries = new Map(await AsyncStorage.multiGet(ids.map(entryKey)).catch(() => []));
  const summaries: ProjectSummary[] = [];
  for (const id of ids) {
    const summary = parseEntry(id, entries.get(entryKey(id))) ?? (await summaryFromFolder(id));
    if (summary) summaries.push(summary);
  }
  return summaries;
}
