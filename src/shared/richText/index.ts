export { convertMarkdownToHtml, MENTION_PATTERN } from './markdown';
export { RichText } from './RichText';
