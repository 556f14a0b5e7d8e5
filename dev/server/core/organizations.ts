import { millisecondsInHour } from 'date-fns/constants';
import organizationsFixture from '../fixtures/organizations.json';
import { createGuid } from './guid';
import { getPerson, type Person } from './people';

/** `empty` has the demo projects with no content. `large` adds generated records to `demo`. */
export const DATASETS = ['demo', 'empty', 'large'] as const;
export type Dataset = (typeof DATASETS)[number];

export interface Team {
  id: string;
  name: string;
  members: Person[];
}

export interface Project {
  id: string;
  name: string;
  description?: string;
  process: string;
  isPublic: boolean;
  /** The first team is the default one. */
  teams: Team[];
  organization: Organization;
}

export interface Organization {
  id: string;
  name: string;
  tenantId: string;
  projects: Project[];
  dataset: Dataset;
  /** When the dataset was loaded, in epoch milliseconds. Fixture times are relative to it. */
  loadedAt: number;
}

interface ProjectFixture {
  name: string;
  description?: string;
  process: string;
  isPublic?: boolean;
  teams: { name: string; members: string[] }[];
}

const LARGE_PROJECT_COUNT = 500;
const LARGE_DATASET_TEAMS = ['Growth', 'Platform', 'Support'].map(name => ({
  name,
  members: ['kenji', 'marcus'],
}));

function addProject(organization: Organization, fixture: ProjectFixture): void {
  const id = createGuid(`project/${organization.name}/${fixture.name}`);
  const hasExtraTeams = organization.dataset === 'large' && fixture.name === 'Storefront';
  const teams = [...fixture.teams, ...(hasExtraTeams ? LARGE_DATASET_TEAMS : [])].map(
    ({ name, members }) => ({
      id: createGuid(`team/${id}/${name}`),
      name,
      members: members.map(getPerson),
    }),
  );
  organization.projects.push({ isPublic: false, ...fixture, id, teams, organization });
}

/** Adds projects with no content until the organization has `projectCount`. */
export function generateProjects(organization: Organization, projectCount: number): void {
  while (organization.projects.length < projectCount) {
    const name = `Tenant Site ${organization.projects.length + 1}`;
    const teams = [{ name: `${name} Team`, members: ['marcus', 'ines'] }];
    addProject(organization, { name, process: 'Agile', teams });
  }
}

export function createOrganizations(dataset: Dataset): Organization[] {
  return organizationsFixture.map(({ name, projects }, index) => {
    const organization: Organization = {
      id: createGuid(`organization/${name}`),
      name,
      tenantId: createGuid(`tenant/${name}`),
      projects: [],
      dataset,
      loadedAt: Date.now(),
    };
    projects.forEach(fixture => addProject(organization, fixture));
    if (dataset === 'large' && index === 0) {
      generateProjects(organization, LARGE_PROJECT_COUNT);
    }
    return organization;
  });
}

/** Returns the ISO time `hoursAgo` hours before the dataset was loaded. */
export function getFixtureTime(organization: Organization, hoursAgo: number): string {
  return new Date(organization.loadedAt - hoursAgo * millisecondsInHour).toISOString();
}

/**
 * Returns a getter for one area's mutable state, which is created on first use. A reset replaces
 * every organization and project, and so discards the state.
 */
export function defineStore<Owner extends Organization | Project, State>(
  createState: (owner: Owner) => State,
): (owner: Owner) => State {
  const stateByOwner = new WeakMap<Owner, State>();

  return owner => {
    const state = stateByOwner.get(owner) ?? createState(owner);
    stateByOwner.set(owner, state);
    return state;
  };
}

export function toProjectRef({ id, name, description, isPublic, organization }: Project) {
  return {
    id,
    name,
    description,
    url: `https://dev.azure.com/${organization.name}/_apis/projects/${id}`,
    state: 'wellFormed',
    visibility: isPublic ? 'public' : 'private',
    lastUpdateTime: getFixtureTime(organization, 50),
  };
}

/** A team as it appears among reviewers and approvers. */
export function toTeamIdentityRef({ id, name }: Team, project: Project) {
  return {
    id,
    displayName: `[${project.name}]\\${name}`,
    uniqueName: `vstfs:///Classification/TeamProject/${project.id}\\${name}`,
    isContainer: true,
  };
}
