import { useEffect, useRef } from 'react';

/** Hands on what is typed in a field. False if that is no value that the field takes. */
type Commit = () => boolean;

// On a phone a tap on a button does not leave the field, so the button would act on the value before.
const pending = new Set<{ current: Commit }>();

/** Has `commit` called before any button acts, for as long as the field holds typed text. */
export function usePendingField(hasTypedText: boolean, commit: Commit): void {
  const latest = useRef(commit);
  useEffect(() => void (latest.current = commit));
  useEffect(() => {
    if (hasTypedText) pending.add(latest);
    return () => void pending.delete(latest);
  }, [hasTypedText]);
}

/** A press that first commits the fields, and then acts on the screen as that has left it. A refused value stops it. */
export function useSettledPress(onPress: () => void): () => void {
  const latest = useRef(onPress);
  useEffect(() => void (latest.current = onPress));
  return () => {
    if (pending.size === 0) return onPress();
    const areValid = [...pending].map(({ current: commit }) => commit()).every(Boolean);
    if (areValid) setTimeout(() => latest.current(), 0);
  };
}
