import type { CustomMixedRenderer } from '@native-html/render';
import { useRichTextHandlers } from '../RichTextContext';

export const LinkRenderer: CustomMixedRenderer = ({ TDefaultRenderer, ...props }) => {
  const { onLinkPress } = useRichTextHandlers();
  const href = props.tnode.attributes.href?.trim();

  return <TDefaultRenderer {...props} onPress={href ? () => onLinkPress(href) : undefined} />;
};
