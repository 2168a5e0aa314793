import { dataKey } from './same-data';

/** Makes a one-entry cache of finished work. A run that fails or is cancelled leaves the entry as it was. */
export function rememberLast<Value>(): (inputs: unknown, compute: () => Promise<Value>) => Promise<Value> {
  let last: { key: string; value: Value } | undefined;
  return async (inputs, compute) => {
    const key = dataKey(inputs);
    if (last?.key !== key) last = { key, value: await compute() };
    return last.value;
  };
}
