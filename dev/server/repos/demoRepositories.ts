import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createGuid } from '../core/guid';
import { getFixtureTime, type Project } from '../core/organizations';
import { getPerson } from '../core/people';
import repositoriesFixture from '../fixtures/repos/repositories.json';
import {
  addCommit,
  deleteBranch,
  findParent,
  getBranchHead,
  readFileText,
  type Repository,
} from './git';
import { mergeBranch } from './merge';

/** Holds `<repository>/history.json`, and each file's first version under `<repository>/files`. */
const FIXTURE_DIRECTORY = join(__dirname, '../fixtures/repos');

interface LineEdit {
  oldLines: string[];
  newLines: string[];
}

interface CommitFixture {
  /** Defaults to `main`. A new branch starts from the current head of `main`. */
  branch?: string;
  author: string;
  hoursAgo: number;
  message: string;
  /** A branch to merge and then delete. */
  merge?: string;
  add?: string[];
  delete?: string[];
  rename?: Record<string, string>;
  /** By the path before any rename. */
  edit?: Record<string, LineEdit[]>;
}

/** Text files have a `.txt` suffix, so that the project's own tools ignore them. */
function readFixtureFile(repository: Repository, path: string): Buffer {
  const filePath = join(FIXTURE_DIRECTORY, repository.name, 'files', path);
  return readFileSync(existsSync(filePath) ? filePath : `${filePath}.txt`);
}

function applyEdit(text: string, { oldLines, newLines }: LineEdit): string {
  const [oldText = '', newText = ''] = [oldLines, newLines].map(lines => [...lines, ''].join('\n'));
  if (!text.includes(oldText)) {
    throw new Error(`The fixture file does not contain oldLines ${JSON.stringify(oldLines)}.`);
  }
  return text.replace(oldText, () => newText);
}

function getChangedFiles(repository: Repository, branch: string, fixture: CommitFixture) {
  const parent = findParent(repository, branch);
  const files: Record<string, string | Buffer | null> = {};
  fixture.add?.forEach(path => (files[path] = readFixtureFile(repository, path)));
  fixture.delete?.forEach(path => (files[path] = null));
  for (const [path, edits] of Object.entries(fixture.edit ?? {})) {
    const oldText = parent ? readFileText(parent, path) : '';
    files[fixture.rename?.[path] ?? path] = edits.reduce(applyEdit, oldText);
  }
  return files;
}

function replayCommit(repository: Repository, fixture: CommitFixture): void {
  const { branch = 'main', message } = fixture;
  const author = getPerson(fixture.author);
  const date = getFixtureTime(repository.project.organization, fixture.hoursAgo);

  if (fixture.merge) {
    const source = getBranchHead(repository, fixture.merge);
    mergeBranch(repository, { source, targetBranch: branch, author, message, date });
    deleteBranch(repository, fixture.merge);
  } else {
    const files = getChangedFiles(repository, branch, fixture);
    addCommit(repository, { branch, author, message, date, files, renames: fixture.rename });
  }
}

/** An empty repository has no history file. */
function readHistory(repositoryName: string): CommitFixture[] {
  const path = join(FIXTURE_DIRECTORY, repositoryName, 'history.json');
  return existsSync(path) ? (JSON.parse(readFileSync(path, 'utf8')) as CommitFixture[]) : [];
}

export function loadDemoRepositories(project: Project): Repository[] {
  return repositoriesFixture
    .filter(fixture => fixture.project === project.name)
    .map(({ name, isDisabled = false }) => {
      const repository: Repository = {
        id: createGuid(`repository/${project.id}/${name}`),
        name,
        project,
        isDisabled,
        branches: new Map(),
        commits: new Map(),
        blobs: new Map(),
      };
      readHistory(name).forEach(fixture => replayCommit(repository, fixture));
      return repository;
    });
}
