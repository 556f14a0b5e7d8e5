import { createRequiredContext } from '../utils/createRequiredContext';

interface RichTextHandlers {
  onLinkPress: (href: string) => void;
  resolveImageUrl: (src: string) => string;
}

export const [RichTextContext, useRichTextHandlers] =
  createRequiredContext<RichTextHandlers>('RichTextContext');
