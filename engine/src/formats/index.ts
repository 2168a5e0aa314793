// What a screen needs to know of files without reading or writing one. That is a job.
export * from './file-name';
export * from './file-offset';
export * from './limits';
export * from './machine-format';
export * from './palette-notes';
export * from './pictures/check-picture-file';
export * from './zip/zip-limits';
export type { ZippedDesign } from './zip/open-zip';
