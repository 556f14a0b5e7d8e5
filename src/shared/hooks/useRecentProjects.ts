import { usePreference } from '../device';

export const MAX_RECENT_PROJECTS = 5;

const NO_PROJECTS: string[] = [];

/** The names of the projects that the user opened last, most recent first. */
export function useRecentProjects() {
  const [recentProjects = NO_PROJECTS, setRecentProjects] =
    usePreference<string[]>('recentProjects');

  function addRecentProject(project: string) {
    const otherProjects = recentProjects.filter(name => name !== project);
    setRecentProjects([project, ...otherProjects].slice(0, MAX_RECENT_PROJECTS));
  }

  return { recentProjects, addRecentProject };
}
