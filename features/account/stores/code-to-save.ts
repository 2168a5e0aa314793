import { create } from 'zustand';

interface CodeToSave {
  code: string | null;
  /** The user may have written down an earlier code, which confirming this one ends. */
  isReplacement: boolean;
}

/** A sign-in code that the user has yet to save. It is never written to disk. */
export const useCodeToSave = create<CodeToSave>(() => ({ code: null, isReplacement: false }));
