import { create } from 'zustand';
import type { ProjectSummary } from '../types';

interface ProjectList {
  /** Last changed first; undefined until the index has been read. */
  summaries?: ProjectSummary[];
  showAll: (summaries: ProjectSummary[]) => void;
  show: (summary: ProjectSummary) => void;
  hide: (projectId: string) => void;
}

export const useProjectList = create<ProjectList>()((set, get) => {
  const without = (projectId: string): ProjectSummary[] => get().summaries?.filter(({ id }) => id !== projectId) ?? [];
  return {
    showAll: (summaries) => set({ summaries: summaries.sort((a, b) => (a.updatedAt < b.updatedAt ? 1 : -1)) }),
    show: (summary) => set({ summaries: [summary, ...without(summary.id)] }),
    hide: (projectId) => set({ summaries: without(projectId) }),
  };
});
