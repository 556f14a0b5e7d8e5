import type { HttpBindings } from '@hono/node-server';
import { Hono, type Context } from 'hono';
import type { Organization, Project, Team } from './organizations';
import type { Person } from './people';
import { ServiceError } from './serviceError';

export const ORGANIZATION_API = '/dev.azure.com/:organization/_apis';
export const PROJECT_API = '/dev.azure.com/:organization/:project/_apis';
export const TEAM_API = '/dev.azure.com/:organization/:project/:team/_apis';
export const IDENTITY_API = '/vssps.dev.azure.com/:organization/_apis';

export interface ServerEnvironment {
  Bindings: HttpBindings;
  Variables: { organizations: Organization[]; user: Person };
}

export type RouteContext = Context<ServerEnvironment>;

export function createRouter() {
  return new Hono<ServerEnvironment>();
}

/** The service accepts a GUID or a name in any letter case. */
export function findByIdOrName<Entity extends { id: string; name: string }>(
  entities: Entity[],
  idOrName = '',
): Entity | undefined {
  const key = idOrName.toLowerCase();
  return entities.find(({ id, name }) => id === key || name.toLowerCase() === key);
}

export function getOrganization(context: RouteContext): Organization {
  const name = context.req.param('organization');
  const organization = findByIdOrName(context.var.organizations, name);
  if (!organization) {
    throw new ServiceError(404, 'HostDoesNotExistException', `Organization ${name} was not found.`);
  }
  return organization;
}

export function getProject(context: RouteContext): Project {
  const name = context.req.param('project');
  const project = findByIdOrName(getOrganization(context).projects, name);
  if (!project) {
    const message = `TF200016: The following project does not exist: ${name}.`;
    throw new ServiceError(404, 'ProjectDoesNotExistWithNameException', message);
  }
  return project;
}

export function getTeam(context: RouteContext): Team {
  const name = context.req.param('team');
  const team = findByIdOrName(getProject(context).teams, name);
  if (!team) {
    throw new ServiceError(404, 'TeamNotFoundException', `The team ${name} does not exist.`);
  }
  return team;
}

/** Refuses a request to a preview route whose `api-version` lacks the preview suffix. */
export function requirePreviewVersion(context: RouteContext): void {
  const version = context.req.query('api-version');
  if (!version?.includes('-preview')) {
    const message = `The requested version "${version}" of the resource is under preview.`;
    throw new ServiceError(400, 'VssInvalidPreviewVersionException', message);
  }
}
