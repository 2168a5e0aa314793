export const MACHINE_FORMATS = ['PES', 'JEF', 'EXP', 'VP3', 'XXX', 'ZHS', 'DST'] as const;
export type MachineFormat = (typeof MACHINE_FORMATS)[number];

/** The format that a file's extension names, in any case. */
export function formatOfFileName(fileName: string): MachineFormat | undefined {
  const name = fileName.toUpperCase();
  return MACHINE_FORMATS.find((format) => name.endsWith(`.${format}`));
}
