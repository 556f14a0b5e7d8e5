/** The reference names of the fields that the app knows by meaning. */
export const FIELD = {
  project: 'System.TeamProject',
  type: 'System.WorkItemType',
  title: 'System.Title',
  state: 'System.State',
  assignedTo: 'System.AssignedTo',
  areaPath: 'System.AreaPath',
  iterationPath: 'System.IterationPath',
  parent: 'System.Parent',
  tags: 'System.Tags',
  createdDate: 'System.CreatedDate',
  changedBy: 'System.ChangedBy',
  changedDate: 'System.ChangedDate',
  description: 'System.Description',
  reproSteps: 'Microsoft.VSTS.TCM.ReproSteps',
  acceptanceCriteria: 'Microsoft.VSTS.Common.AcceptanceCriteria',
  priority: 'Microsoft.VSTS.Common.Priority',
  remainingWork: 'Microsoft.VSTS.Scheduling.RemainingWork',
} as const;

export const HOUR_FIELDS = [
  'Microsoft.VSTS.Scheduling.OriginalEstimate',
  FIELD.remainingWork,
  'Microsoft.VSTS.Scheduling.CompletedWork',
];

/** Each type has only some of these, depending on its process. */
export const ESTIMATE_FIELDS = [
  'Microsoft.VSTS.Scheduling.StoryPoints',
  'Microsoft.VSTS.Scheduling.Effort',
  'Microsoft.VSTS.Scheduling.Size',
  ...HOUR_FIELDS,
];

/** The `FIELD` key and the data type of each field that has a translated name, in display order. */
export const STANDARD_FIELDS = [
  ['title', 'string'],
  ['state', 'string'],
  ['assignedTo', 'identity'],
  ['iterationPath', 'treePath'],
  ['areaPath', 'treePath'],
  ['priority', 'integer'],
  ['tags', 'string'],
  ['description', 'html'],
  ['reproSteps', 'html'],
  ['acceptanceCriteria', 'html'],
] as const;
