import type { Option } from '../../../shared/ui';
import type { WorkItemState, WorkItemType } from '../model/process';
import { StateDot } from './StateLabel';
import { WorkItemTypeIcon } from './WorkItemTypeIcon';

export function toStateOption({ name, color }: WorkItemState): Option<string> {
  return { value: name, label: name, leading: <StateDot color={color} /> };
}

export function toTypeOption(project: string, { name }: WorkItemType): Option<string> {
  return { value: name, label: name, leading: <WorkItemTypeIcon project={project} type={name} /> };
}
