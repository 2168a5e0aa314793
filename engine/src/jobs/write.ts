import type { Pattern } from '../design/pattern';
import { encodePattern, type EncodedDesign, type EncodeOptions } from '../formats/encode';
import type { Task } from '../lib/tasks/task';

export function write({ pattern, ...options }: EncodeOptions & { pattern: Pattern }): Task<EncodedDesign> {
  return encodePattern(pattern, options);
}
