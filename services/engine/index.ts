export { EngineHost } from './link';
export { runJob, warmEngine } from './run-job';
