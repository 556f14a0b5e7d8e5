import { RichText } from '../../../shared/richText';
import { useMentionNames } from '../hooks/useMentionNames';

interface MarkdownProps {
  /** A name or a GUID. */
  project: string;
  content: string;
}

/** Shows Markdown with a person's name in place of each `@<identity id>`. */
export function Markdown({ project, content }: MarkdownProps) {
  const getMentionName = useMentionNames(project, content);
  return <RichText format="markdown" content={content} getMentionName={getMentionName} />;
}
