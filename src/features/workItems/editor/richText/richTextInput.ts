import { convertMarkdownToHtml } from '../../../../shared/richText/markdown';
import { decodeMentions, encodeMentions, type CommentDraft } from '../../../people';
import { convertHtmlToMarkdown } from './htmlToMarkdown';

export type RichTextFormat = 'html' | 'markdown';

/** A multiline field as the user edits it: Markdown in which a mention reads `@Name`. */
export interface RichTextInput extends CommentDraft {
  /** URLs by the reference label that `text` uses for each image. */
  imageUrls: Record<string, string>;
  /** The HTML attributes that size each image, by the same label. */
  imageSizes?: Record<string, string>;
}

/** `getMentionName` names the mentions of Markdown, which holds only their ids. */
export function toRichTextInput(
  content: string,
  format: RichTextFormat,
  getMentionName: (identityId: string) => string,
): RichTextInput {
  if (format === 'markdown' || content === '') {
    return { ...decodeMentions(content, getMentionName), imageUrls: {} };
  }
  const { markdown, mentionNames, ...images } = convertHtmlToMarkdown(content);
  return { ...decodeMentions(markdown, id => mentionNames[id] ?? id), ...images };
}

/** Returns the value to save in a field of `format`. */
export function serializeRichText(input: RichTextInput, format: RichTextFormat): string {
  const markdown = encodeMentions(input);
  if (format === 'markdown') {
    return markdown;
  }
  // Markdown has no image sizes, so each image's title marks where its attributes belong.
  const definitions = Object.entries(input.imageUrls).map(
    ([label, url]) => `[${label}]: <${url.replace(/[\s<>]/g, encodeURIComponent)}> "${label}"`,
  );
  const getMentionName = (id: string) =>
    input.mentions.find(({ identityId }) => identityId === id)?.label ?? id;
  return convertMarkdownToHtml([...definitions, markdown].join('\n\n'), { getMentionName })
    .replace(
      /(<img [^>]*) title="(image-\d+)"/g,
      (_match, tagStart: string, label: string) => tagStart + (input.imageSizes?.[label] ?? ''),
    )
    .trim();
}
