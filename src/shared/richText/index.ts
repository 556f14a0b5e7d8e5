export { convertMarkdownToHtml, MENTION_PATTERN, URL_PATTERN } from './markdown';
export { RichText } from './RichText';
