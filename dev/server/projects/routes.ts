import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { toProjectRef, type Project, type Team } from '../core/organizations';
import { getHeaderPage, getOffsetPage, toList } from '../core/paging';
import { PEOPLE, toIdentityRef } from '../core/people';
import {
  createRouter,
  getOrganization,
  getProject,
  getTeam,
  ORGANIZATION_API,
  requirePreviewVersion,
  type RouteContext,
} from '../core/routing';

function toTeamRef({ id, name }: Team, project: Project) {
  return { id, name, projectId: project.id, projectName: project.name };
}

function listTeams(context: RouteContext, projects: Project[]) {
  const isMineOnly = context.req.query('$mine') === 'true';
  const teams = projects.flatMap(project =>
    project.teams
      .filter(team => !isMineOnly || team.members.includes(context.var.user))
      .map(team => toTeamRef(team, project)),
  );
  // The service sorts by name, so the default team is not necessarily first.
  teams.sort((left, right) => left.name.localeCompare(right.name));
  return context.json(toList(getOffsetPage(context, teams)));
}

export const projectRoutes = createRouter();

projectRoutes.get(`${ORGANIZATION_API}/projects`, context => {
  const projects = getHeaderPage(context, getOrganization(context).projects);
  return context.json(toList(projects.map(toProjectRef)));
});

projectRoutes.get(`${ORGANIZATION_API}/projects/:project`, context => {
  const project = getProject(context);
  const [team] = project.teams;
  return context.json({
    ...toProjectRef(project),
    defaultTeam: { id: team?.id, name: team?.name },
  });
});

projectRoutes.get(`${ORGANIZATION_API}/projects/:project/teams`, context =>
  listTeams(context, [getProject(context)]),
);

projectRoutes.get(`${ORGANIZATION_API}/teams`, context => {
  requirePreviewVersion(context);
  return listTeams(context, getOrganization(context).projects);
});

projectRoutes.get(`${ORGANIZATION_API}/projects/:project/teams/:team/members`, context => {
  const { name } = getOrganization(context);
  const members = getOffsetPage(context, getTeam(context).members);
  return context.json(toList(members.map(person => ({ identity: toIdentityRef(person, name) }))));
});

projectRoutes.get(`${ORGANIZATION_API}/GraphProfile/MemberAvatars/:descriptor`, async context => {
  const person = PEOPLE.find(({ descriptor }) => descriptor === context.req.param('descriptor'));
  if (!person) {
    return context.notFound();
  }
  const image = await readFile(join(__dirname, `../fixtures/avatars/${person.alias}.png`));
  return context.body(new Uint8Array(image), 200, { 'Content-Type': 'image/png' });
});
