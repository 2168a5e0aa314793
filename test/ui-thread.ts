/** What a phone provides on both threads, by the name that a worklet captures it under. */
const NATIVE = {
  Skia: (skia) => skia,
  scheduleOnRN:
    () =>
    (callback, ...values) =>
      callback.remote(...values),
};

/**
 * Copies a value as Reanimated copies it to a phone's UI thread, which the web build and Jest never do: a worklet is
 * rebuilt from its source text and its captured variables, and any other function throws when it is called.
 */
export function onUiThread(value, seen = new Map()) {
  if (seen.has(value)) return seen.get(value);
  if (typeof value === 'function') {
    if (!value.__workletHash) {
      return Object.assign(
        () => {
          throw new Error(`${value.name} is not a worklet`);
        },
        { remote: value },
      );
    }
    const __closure = {};
    const rebuilt = new Function(`return (${value.__initData.code}\n)`)().bind({ __closure });
    seen.set(value, rebuilt);
    for (const [name, captured] of Object.entries(value.__closure)) {
      __closure[name] = NATIVE[name]?.(captured) ?? onUiThread(captured, seen);
    }
    return rebuilt;
  }
  if (Array.isArray(value)) return value.map((item) => onUiThread(item, seen));
  const isPlainData = value?.constructor?.name === 'Object' && !value._isReanimatedSharedValue;
  return isPlainData
    ? Object.fromEntries(Object.entries(value).map(([name, item]) => [name, onUiThread(item, seen)]))
    : value;
}
