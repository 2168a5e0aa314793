export type { ShownPart } from '../sew/inspect';
export * from './jobs';
export * as JOBS from './jobs';
export * from './start-job';
