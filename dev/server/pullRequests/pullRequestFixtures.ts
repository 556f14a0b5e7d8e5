import largeFixtures from '../fixtures/pullRequests/large.json';
import otherFixtures from '../fixtures/pullRequests/other-projects.json';
import storefrontFixtures from '../fixtures/pullRequests/storefront.json';
import type { Dataset } from '../core/organizations';

export interface ThreadFixture {
  status: string;
  filePath?: string;
  /** Text that identifies the commented line, in the new or the old version of the file. */
  newLine?: string;
  oldLine?: string;
  comments: { author: string; hoursAgo: number; content: string }[];
}

export interface PullRequestFixture {
  id: number;
  project: string;
  repository: string;
  branch: string;
  title: string;
  description: string[];
  author: string;
  hoursAgo: number;
  isDraft?: boolean;
  isAutoComplete?: boolean;
  /** Aliases of people, or names of the project's teams. */
  reviewers?: string[];
  requiredReviewers?: string[];
  votes?: { voter: string; vote: number; hoursAgo: number }[];
  workItemIds?: number[];
  threads?: ThreadFixture[];
  /** Creates `branch`, which the repository's own history lacks, with one commit of this file. */
  file?: { path: string; lines: string[] };
  /** Makes it a completed pull request of the default branch's commit whose subject is `title`. */
  isCompleted?: boolean;
  abandonedHoursAgo?: number;
}

export function listFixtures(dataset: Dataset): PullRequestFixture[] {
  return [...storefrontFixtures, ...otherFixtures, ...(dataset === 'large' ? largeFixtures : [])];
}
