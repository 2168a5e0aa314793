import { getSystemErrorMap } from 'node:util';
import { InputError } from '@embroidery/engine/lib';

/** The system's reason in words, such as "no such file or directory". */
export function fileError(verb: 'read' | 'write', path: string, error: unknown): InputError {
  const { errno = 0, message } = error as NodeJS.ErrnoException;
  return new InputError(`Could not ${verb} ${path}: ${getSystemErrorMap().get(errno)?.[1] ?? message}.`);
}
