import { useSewingDefaults } from '@/features/machines/stores/sewing-defaults';
import { newId } from '@/services/crypto';
import { createTurns } from '@/utils/in-turn';
import { startingSewing } from './starting-choices';
import { DamagedProjectError, SaveFailedError } from './storage/errors';
import {
  deleteProjectFolder,
  nameAttachments,
  readAttachment,
  readRecord,
  writeProject,
  type ProjectFiles,
} from './storage/project-folder';
import { forgetInIndex, noteInIndex, readIndex } from './storage/project-index';
import { useProjectList } from './stores/project-list';
import type { AttachmentNames, Attachments, Project } from './types';

export type ProjectChange = Partial<Omit<Project, 'id' | 'sourceType' | 'createdAt' | 'updatedAt'>>;

/** Says what changes in a project. `names` are those of the attachments that are saved with the change. */
export type Change = (project: Project, names: AttachmentNames) => ProjectChange;

// One at a time, so that a read sees every save asked for before it, and no save undoes another.
const inTurn = createTurns();

async function current(projectId: string): Promise<ProjectFiles> {
  const found = await readRecord(projectId);
  if (!found) throw new DamagedProjectError();
  return found;
}

async function save(
  { project, unwritten }: ProjectFiles,
  change: Change,
  attachments: Partial<Attachments>,
): Promise<Project> {
  const changes = change(project, await nameAttachments(attachments, unwritten));
  const saved = { ...project, ...changes, updatedAt: new Date().toISOString() };
  try {
    await forgetInIndex(project.id);
    await writeProject({ project: saved, unwritten });
    useProjectList.getState().show(await noteInIndex(saved));
    return saved;
  } catch (cause) {
    throw new SaveFailedError(cause);
  }
}

export function loadProjectList(): Promise<void> {
  return inTurn(async () => useProjectList.getState().showAll(await readIndex()));
}

/** Makes a project in the default hoop. `fill` gives it its first Element or its draft. */
export function createProject(
  fields: Pick<Project, 'name' | 'sourceType' | 'sourceFormat'>,
  fill: Change,
  attachments: Partial<Attachments>,
): Promise<Project> {
  const { machineId, hoop } = useSewingDefaults.getState().machine;
  const createdAt = new Date().toISOString();
  const design = { ...startingSewing(), hoop, elements: [] };
  const project = {
    ...fields,
    id: newId(),
    createdAt,
    updatedAt: createdAt,
    machineId,
    design,
    holdings: {},
    exports: [],
  };
  return inTurn(() => save({ project, unwritten: new Map() }, fill, attachments));
}

/** Applies a change to the project as it is by then. The change and its attachments are saved together or not at all. */
export function updateProject(
  projectId: string,
  change: Change,
  attachments: Partial<Attachments> = {},
): Promise<Project> {
  return inTurn(async () => save(await current(projectId), change, attachments));
}

export function openProject(projectId: string): Promise<Project> {
  return inTurn(async () => (await current(projectId)).project);
}

/** Reads the attachment that `nameIn` finds in the project as it is by then. */
export function openAttachment<Kind extends keyof Attachments>(
  projectId: string,
  kind: Kind,
  nameIn: (project: Project) => AttachmentNames | undefined,
): Promise<Attachments[Kind]> {
  return inTurn(async () => {
    const files = await current(projectId);
    return readAttachment(files, kind, nameIn(files.project)?.[kind]);
  });
}

export function deleteProject(projectId: string): Promise<void> {
  return inTurn(async () => {
    await forgetInIndex(projectId);
    await deleteProjectFolder(projectId);
    useProjectList.getState().hide(projectId);
  });
}
