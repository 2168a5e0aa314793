import { useSewingDefaults } from '@/features/machines/stores/sewing-defaults';
import { newId } from '@/services/crypto';
import { createTurns } from '@/utils/in-turn';
import { DamagedProjectError, SaveFailedError } from './storage/errors';
import { deleteProjectFolder, readAttachment, readRecord, writeProject } from './storage/project-folder';
import { forgetInIndex, noteInIndex, readIndex } from './storage/project-index';
import { useProjectList } from './stores/project-list';
import type { Attachments, Project } from './types';

export type ProjectChange = Partial<Omit<Project, 'id' | 'sourceType' | 'createdAt' | 'updatedAt' | 'files'>>;

// One at a time, so that a read sees every save asked for before it, and no save undoes another.
const inTurn = createTurns();

async function current(projectId: string): Promise<Project> {
  const project = await readRecord(projectId);
  if (!project) throw new DamagedProjectError();
  return project;
}

async function save(project: Project, attachments: Partial<Attachments>): Promise<Project> {
  try {
    await forgetInIndex(project.id);
    const saved = await writeProject({ ...project, updatedAt: new Date().toISOString() }, attachments);
    useProjectList.getState().show(await noteInIndex(saved));
    return saved;
  } catch (cause) {
    throw new SaveFailedError(cause);
  }
}

export function loadProjectList(): Promise<void> {
  return inTurn(async () => useProjectList.getState().showAll(await readIndex()));
}

/** A new project lies centred in the default hoop. */
export function createProject(
  fields: Pick<Project, 'name' | 'sourceType'> & ProjectChange,
  attachments: Partial<Attachments>,
): Promise<Project> {
  const { machine, fabric } = useSewingDefaults.getState();
  const placement = { ...machine, xMm: 0, yMm: 0, angleDeg: 0, scalePct: 100, fabric, droppedThreads: [] };
  const createdAt = new Date().toISOString();
  const blank = { id: newId(), createdAt, updatedAt: createdAt, placement, exports: [], files: {} };
  return inTurn(() => save({ ...blank, ...fields }, attachments));
}

/** Applies a change to the project as it is by then. The change and its attachments are saved together or not at all. */
export function updateProject(
  projectId: string,
  change: (project: Project) => ProjectChange,
  attachments: Partial<Attachments> = {},
): Promise<Project> {
  return inTurn(async () => {
    const project = await current(projectId);
    return save({ ...project, ...change(project) }, attachments);
  });
}

/** Reads a project together with the named attachments. */
export function openProject<Kind extends keyof Attachments = never>(
  projectId: string,
  ...kinds: Kind[]
): Promise<{ project: Project } & Pick<Attachments, Kind>> {
  return inTurn(async () => {
    const project = await current(projectId);
    const attachments = {} as Pick<Attachments, Kind>;
    for (const kind of kinds) attachments[kind] = await readAttachment(project, kind);
    return { project, ...attachments };
  });
}

export function deleteProject(projectId: string): Promise<void> {
  return inTurn(async () => {
    await forgetInIndex(projectId);
    await deleteProjectFolder(projectId);
    useProjectList.getState().hide(projectId);
  });
}
