import failuresFixture from '../fixtures/pipelines/failures.json';
import pipelinesFixture from '../fixtures/pipelines/pipelines.json';
import templatesFixture from '../fixtures/pipelines/templates.json';
import type { Dataset } from '../core/organizations';
import type { ApproverFixture, Failure, StageTemplate } from './types';

/** Without any of the properties that set an outcome, the run succeeds. */
export interface RunFixture {
  hoursAgo: number;
  /** Defaults to the commit's author. */
  requestedFor?: string;
  branch?: string;
  /** Counts back from the head of the branch. */
  commitIndex?: number;
  pullRequest?: { id: number; title: string };
  runningTask?: string;
  failure?: string;
  validationError?: string;
  isCanceled?: boolean;
  isRetried?: boolean;
  isWaiting?: boolean;
  hasWarnings?: boolean;
}

export interface PipelineFixture {
  project: string;
  name: string;
  repository: string;
  template: string;
  path?: string;
  queueStatus?: string;
  reason?: string;
  /** Every run has these values, and a new run must provide them. */
  templateParameters?: Record<string, string>;
  approval?: ApproverFixture & { instructions: string };
  runs?: RunFixture[];
  /** How many runs of the default branch precede `runs`. */
  earlierRunCount?: number;
}

export interface Fixtures {
  pipelines: PipelineFixture[];
  templates: Record<string, StageTemplate[]>;
  failures: Record<string, Failure>;
}

const DEMO_FIXTURES: Fixtures = {
  pipelines: pipelinesFixture,
  templates: templatesFixture,
  failures: failuresFixture,
};

const LARGE_PIPELINE_COUNT = 500;
const LARGE_LOG_LINE_COUNT = 100_000;
/** The "Starting" and "Finishing" lines, and the error. */
const FIXED_LINE_COUNT = 3;
/** With a phase, a job and 20 tasks each, these make a timeline of 2,750 records. */
const MATRIX_JOB_COUNT = 125;

function createMatrixStage(): StageTemplate {
  const tasks = Array.from({ length: 18 }, (_, index) => ({
    name: `Test shard ${index + 1}`,
    seconds: 2,
    log: 'vitest',
  }));
  const jobs = Array.from({ length: MATRIX_JOB_COUNT }, (_, index) => ({
    name: `Tenant ${index + 1}`,
    tasks,
  }));
  return { name: 'Test', jobs };
}

function createLongFailure(): Failure {
  const lines = Array.from(
    { length: LARGE_LOG_LINE_COUNT - FIXED_LINE_COUNT },
    (_, index) => `\u001b[32mExported\u001b[39m SKU-${index + 1} with 0 errors`,
  );
  return { task: 'Export catalog feed', log: [...lines, '##[error]No space left on device'] };
}

function createLargeFixtures(): Fixtures {
  const source = { project: 'Storefront', repository: 'storefront-web' };
  const pipelines: PipelineFixture[] = [
    ...DEMO_FIXTURES.pipelines,
    { ...source, name: 'Tenant matrix', template: 'matrix', runs: [{ hoursAgo: 2 }] },
    {
      ...source,
      name: 'Full catalog export',
      template: 'classic',
      runs: [{ hoursAgo: 1, failure: 'longLog' }],
    },
  ];
  const existingCount = pipelines.filter(({ project }) => project === source.project).length;
  for (let number = 1; number <= LARGE_PIPELINE_COUNT - existingCount; number += 1) {
    pipelines.push({
      ...source,
      name: `Tenant site ${number}`,
      path: '\\Tenants',
      template: 'site',
      earlierRunCount: 2,
    });
  }
  return {
    pipelines,
    templates: { ...DEMO_FIXTURES.templates, matrix: [createMatrixStage()] },
    failures: { ...DEMO_FIXTURES.failures, longLog: createLongFailure() },
  };
}

export function getFixtures(dataset: Dataset): Fixtures {
  if (dataset === 'empty') {
    return { ...DEMO_FIXTURES, pipelines: [] };
  }
  return dataset === 'large' ? createLargeFixtures() : DEMO_FIXTURES;
}
