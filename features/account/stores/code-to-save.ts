import { create } from 'zustand';

/** A sign-in code that the user has yet to save. It is never written to disk. */
export const useCodeToSave = create<{ code: string | null }>(() => ({ code: null }));
