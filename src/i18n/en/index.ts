import { accounts } from './accounts';
import { boards } from './boards';
import { code } from './code';
import { comments } from './comments';
import { common } from './common';
import { inbox } from './inbox';
import { links } from './links';
import { people } from './people';
import { pipelines } from './pipelines';
import { projects } from './projects';
import { pullRequests } from './pullRequests';
import { repos } from './repos';
import { settings } from './settings';
import { sprints } from './sprints';
import { workItemDetail } from './workItemDetail';
import { workItems } from './workItems';

export const en = {
  accounts,
  boards,
  code,
  comments,
  common,
  inbox,
  links,
  people,
  pipelines,
  projects,
  pullRequests,
  repos,
  settings,
  sprints,
  workItemDetail,
  workItems,
};
