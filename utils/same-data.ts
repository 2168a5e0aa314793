function sortedFields(_: string, value: unknown): unknown {
  if (typeof value !== 'object' || value === null || Array.isArray(value)) return value;
  return Object.fromEntries(Object.entries(value).sort(([one], [other]) => (one < other ? -1 : 1)));
}

/** Equal for small plain data with the same content, whatever the order of its fields and whichever are undefined. */
export function dataKey(data: unknown): string {
  return JSON.stringify(data, sortedFields);
}

export function isSameData(one: unknown, other: unknown): boolean {
  return one === other || dataKey(one) === dataKey(other);
}
