import type { Project, Team } from '../core/organizations';
import type { Person } from '../core/people';
import type { Repository } from '../repos/git';

/** A fixture names either a team or a person. */
export interface ApproverFixture {
  team?: string;
  person?: string;
}

export type Approver = Team | Person;

export interface StageTemplate {
  /** A classic pipeline has no stages. */
  name?: string;
  needsApproval?: boolean;
  jobs: { name: string; tasks: { name: string; seconds: number; log: string }[] }[];
}

export interface Definition {
  id: number;
  name: string;
  path: string;
  project: Project;
  repository: Repository;
  queueStatus: string;
  stages: StageTemplate[];
  requiredParameters: string[];
  approval?: { approver: Approver; instructions: string };
}

export interface Task {
  stageName?: string;
  jobName: string;
  name: string;
  durationMs: number;
  logLines: string[];
  startedAt?: number;
  finishedAt?: number;
  result?: 'succeeded' | 'succeededWithIssues' | 'failed' | 'canceled' | 'skipped';
}

export interface Failure {
  task: string;
  log: string[];
  tests?: { totalCount: number; failed: { title: string; message: string }[] };
}

/** Times are in epoch milliseconds. */
export interface Run {
  id: number;
  definition: Definition;
  buildNumber: string;
  status: 'notStarted' | 'inProgress' | 'cancelling' | 'completed';
  result?: 'succeeded' | 'partiallySucceeded' | 'failed' | 'canceled';
  reason: string;
  sourceBranch: string;
  sourceVersion: string;
  triggerInfo?: Record<string, string>;
  parameters?: string;
  templateParameters?: Record<string, string>;
  requestedFor: Person;
  queuedAt: number;
  startedAt?: number;
  finishedAt?: number;
  /** In execution order. The fake runs one task at a time. */
  tasks: Task[];
  /** The tasks of the job that failed, for each retry. */
  previousAttempts: Task[][];
  approval?: { status: string; createdAt: number; decidedBy?: Person };
  validationError?: string;
  tests?: Failure['tests'];
}
