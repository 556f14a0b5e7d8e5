import { getFixtureTime } from '../core/organizations';
import { getPerson, PEOPLE } from '../core/people';
import { addCommit, getBranchHead, type Repository } from './git';

/** Changes 2,000 files. The diff of the first, `/src/api/contracts.ts`, exceeds 5,000 lines. */
const LARGE_BRANCH = 'chore/regenerate-api-client';

const BRANCH_COUNT = 2000;
const CHANGED_FILE_COUNT = 2000;
const CONTRACT_COUNT = 1000;

function generateContract(index: number, amountType: string): string {
  return [
    `export interface Resource${index} {`,
    `  kind: 'resource-${index}';`,
    `  amount${index}: ${amountType};`,
    '}',
    '',
  ].join('\n');
}

function generateContracts(amountType: string) {
  const contracts = Array.from({ length: CONTRACT_COUNT }, (_, index) =>
    generateContract(index, amountType),
  );
  return { '/src/api/contracts.ts': contracts.join('\n') };
}

export function addLargeHistory(repository: Repository): void {
  const { organization } = repository.project;
  const author = getPerson('wei');
  const modelFiles = Array.from(
    { length: CHANGED_FILE_COUNT - 1 },
    (_, index) =>
      [`/src/api/models/Resource${index}.ts`, generateContract(index, 'Money')] as const,
  );

  addCommit(repository, {
    branch: 'main',
    author,
    message: 'Generate the API contracts',
    date: getFixtureTime(organization, 1),
    files: generateContracts('number'),
  });
  addCommit(repository, {
    branch: LARGE_BRANCH,
    author,
    message: 'Regenerate the API client with the Money type',
    date: getFixtureTime(organization, 0.5),
    files: { ...generateContracts('Money'), ...Object.fromEntries(modelFiles) },
  });

  const head = getBranchHead(repository, 'main');
  for (let index = repository.branches.size; index < BRANCH_COUNT; index += 1) {
    repository.branches.set(`users/${PEOPLE[index % PEOPLE.length]?.alias}/task-${index}`, head);
  }
}
