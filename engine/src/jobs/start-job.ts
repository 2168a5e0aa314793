import type { Task } from '../lib/tasks/task';
import * as JOBS from './jobs';

export type JobName = keyof typeof JOBS;
export type JobRequest<Name extends JobName> = Parameters<(typeof JOBS)[Name]>[0];
export type JobResult<Name extends JobName> =
  ReturnType<(typeof JOBS)[Name]> extends Task<infer Result> ? Result : never;

export function startJob<Name extends JobName>(name: Name, request: JobRequest<Name>): Task<JobResult<Name>> {
  return (JOBS[name] as (request: JobRequest<Name>) => Task<JobResult<Name>>)(request);
}
