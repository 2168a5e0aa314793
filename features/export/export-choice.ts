import { machineSafeName, type MachineFormat } from '@embroidery/engine/formats';
import { formatFor } from '@/features/machines/catalogue';
import { machineOf } from '@/features/projects/design';
import { useProjectList } from '@/features/projects/stores/project-list';
import type { Project } from '@/features/projects/types';

export interface ExportChoice {
  format: MachineFormat;
  /** The file's name without its extension. */
  baseName: string;
}

/** The project's name as a machine can list it, unlike the files of other projects. */
export function usualBaseName({ id, name }: Project): string {
  const others = useProjectList.getState().summaries?.filter((summary) => summary.id !== id) ?? [];
  return machineSafeName(
    name,
    others.flatMap(({ fileName }) => fileName ?? []),
  );
}

/** What Export opens on: the last choice, unless the project has since been given a machine of another format. */
export function startingChoice(project: Project): ExportChoice {
  const { lastExport, exports } = project;
  const machineFormat = formatFor(machineOf(project));
  const last = lastExport ? lastExport.machineFormat === machineFormat && lastExport : exports[exports.length - 1];
  return { format: last ? last.format : machineFormat, baseName: lastExport?.typedName ?? usualBaseName(project) };
}

export function choiceToKeep(project: Project, { format, baseName }: ExportChoice): Project['lastExport'] {
  const typedName = baseName === usualBaseName(project) ? undefined : baseName;
  return { format, machineFormat: formatFor(machineOf(project)), typedName };
}
