import { Marked } from 'marked';
import { defineStore, getFixtureTime, type Project } from '../../core/organizations';
import { getPerson, PEOPLE, toIdentityRef, type Person } from '../../core/people';
import commentsFixture from '../../fixtures/workItems/comments.json';
import { escapeMarkdown } from '../fieldValues';
import type { WorkItem } from '../workItem';
import { storeFixtureAttachment } from './attachments';

export interface Comment {
  id: number;
  workItemId: number;
  version: number;
  format: string;
  /** As the author wrote it. */
  text: string;
  author: Person;
  createdDate: string;
  modifiedDate: string;
  isDeleted: boolean;
}

/** In `text`, `{id:alias}` stands for an identity id and `{url:file name}` for an attachment. */
interface CommentFixture {
  workItemId: number;
  author: string;
  hoursAgo: number;
  format?: string;
  text: string;
}

const FIXTURES_BY_PROJECT: Partial<Record<string, CommentFixture[]>> = commentsFixture;
const COMMENT_IDS_PER_PROJECT = 100_000;

const markdownParser = new Marked({ renderer: { html: ({ text }) => escapeMarkdown(text) } });

function expandFixtureText(project: Project, text: string): string {
  return text
    .replace(/\{id:(\w+)\}/g, (_match, alias: string) => getPerson(alias).id)
    .replace(/\{url:(.+?)\}/g, (_match, name: string) => storeFixtureAttachment(project, name));
}

function createComment(
  project: Project,
  index: number,
  content: Pick<Comment, 'workItemId' | 'format' | 'text' | 'author' | 'createdDate'>,
): Comment {
  const id = project.organization.projects.indexOf(project) * COMMENT_IDS_PER_PROJECT + index + 1;
  return { ...content, id, version: 1, modifiedDate: content.createdDate, isDeleted: false };
}

/** Every comment of a project, oldest first within each work item. */
const getCommentStore = defineStore((project: Project) => {
  const { organization } = project;
  const fixtures = organization.dataset === 'empty' ? [] : FIXTURES_BY_PROJECT[project.name];
  return (fixtures ?? []).map(
    ({ workItemId, author, hoursAgo, format = 'markdown', text }, index) =>
      createComment(project, index, {
        workItemId,
        format,
        text: expandFixtureText(project, text),
        author: getPerson(author),
        createdDate: getFixtureTime(organization, hoursAgo),
      }),
  );
});

export function listComments({ id, project }: WorkItem): Comment[] {
  return getCommentStore(project).filter(
    comment => comment.workItemId === id && !comment.isDeleted,
  );
}

export function addComment(item: WorkItem, content: Pick<Comment, 'format' | 'text' | 'author'>) {
  const comments = getCommentStore(item.project);
  const comment = createComment(item.project, comments.length, {
    ...content,
    workItemId: item.id,
    createdDate: new Date().toISOString(),
  });
  comments.push(comment);
  return comment;
}

export function findMentionedPeople({ text }: Comment): Person[] {
  return PEOPLE.filter(person => text.toLowerCase().includes(person.id));
}

function renderText(comment: Comment): string {
  if (comment.format === 'html') {
    // The service corrupts the image URLs in the rendered text of an HTML comment.
    return comment.text.replace(/src="https:[^"]*\/attachments/g, 'src="\u0006');
  }
  return findMentionedPeople(comment).reduce(
    (html, { id, displayName }) =>
      html.replace(
        new RegExp(`@&lt;${id}&gt;`, 'gi'),
        `<a href="#" data-vss-mention="version:2.0,${id}">@${displayName}</a>`,
      ),
    markdownParser.parse(comment.text, { async: false, breaks: true }),
  );
}

export function toCommentResponse(comment: Comment, project: Project, isExpanded = false) {
  const { author, text, ...properties } = comment;
  const identity = toIdentityRef(author, project.organization.name);
  return {
    ...properties,
    text: comment.format === 'markdown' ? escapeMarkdown(text) : text,
    renderedText: isExpanded ? renderText(comment) : '',
    createdBy: identity,
    modifiedBy: identity,
  };
}
