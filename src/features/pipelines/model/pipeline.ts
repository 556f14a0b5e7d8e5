import type { DisplayStatus } from './status';

export interface PipelineReference {
  project: string;
  pipelineId: number;
}

export interface Pipeline {
  id: number;
  name: string;
  /** The folders that contain the pipeline, joined by slashes. Empty at the root. */
  path: string;
  queueStatus: 'enabled' | 'paused' | 'disabled';
  /** Only what a row shows, so that 500 pipelines fit in one entry of the list cache. */
  latestRun?: { status: DisplayStatus; sourceBranch: string; queueTime: string };
}
