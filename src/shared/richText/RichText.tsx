import {
  RenderHTMLConfigProvider,
  RenderHTMLSource,
  TRenderEngineProvider,
  type RenderHTMLConfig,
} from '@native-html/render';
import { useWindowDimensions } from 'react-native';
import { useOpenLink } from '../navigation/LinkContext';
import { spacing, useTheme } from '../theme';
import { darkEngineConfig, lightEngineConfig } from './engineConfig';
import { convertMarkdownToHtml, type MarkdownOptions } from './markdown';
import { BodyRenderer } from './renderers/BodyRenderer';
import { CodeBlockRenderer } from './renderers/CodeBlockRenderer';
import { ImageRenderer } from './renderers/ImageRenderer';
import { LinkRenderer } from './renderers/LinkRenderer';
import { ListItemRenderer } from './renderers/ListItemRenderer';
import { TableRenderer } from './renderers/TableRenderer';
import { RichTextContext } from './RichTextContext';

/** Matches a link that means the same in every document: one with a scheme, `#123` or `!45`. */
const ABSOLUTE_LINK_PATTERN = /^(?:[a-z][a-z\d+.-]*:|[#!]\d+$)/i;

const RENDER_CONFIG: RenderHTMLConfig = {
  enableExperimentalBRCollapsing: true,
  enableExperimentalGhostLinesPrevention: true,
  enableExperimentalMarginCollapsing: true,
  defaultTextProps: { selectable: true },
  renderersProps: {
    ul: { markerBoxStyle: { paddingRight: spacing.xs } },
    ol: { markerBoxStyle: { paddingRight: 2 } },
  },
  renderers: {
    a: LinkRenderer,
    body: BodyRenderer,
    img: ImageRenderer,
    li: ListItemRenderer,
    pre: CodeBlockRenderer,
    table: TableRenderer,
  },
};

interface RichTextProps extends MarkdownOptions {
  content: string;
  format: 'html' | 'markdown';
  /** Receives the `href` of a relative link. Without it, such a link does nothing. */
  onRelativeLinkPress?: (href: string) => void;
  /** Returns the absolute URL for the `src` of a relative image. */
  resolveRelativeImage?: (src: string) => string;
}

/** Shows HTML or Markdown that a user wrote, in the app's fonts and colors. */
export function RichText(props: RichTextProps) {
  const { content, format, getMentionName, isReflowed } = props;
  const { onRelativeLinkPress, resolveRelativeImage } = props;
  const { isDark } = useTheme();
  const { width } = useWindowDimensions();
  const openLink = useOpenLink();
  const html =
    format === 'html' ? content : convertMarkdownToHtml(content, { getMentionName, isReflowed });

  function handleLinkPress(href: string) {
    if (ABSOLUTE_LINK_PATTERN.test(href)) {
      openLink(href);
    } else {
      onRelativeLinkPress?.(href);
    }
  }

  function resolveImageUrl(src: string) {
    return ABSOLUTE_LINK_PATTERN.test(src) ? src : (resolveRelativeImage?.(src) ?? src);
  }

  return (
    <RichTextContext value={{ onLinkPress: handleLinkPress, resolveImageUrl }}>
      <TRenderEngineProvider {...(isDark ? darkEngineConfig : lightEngineConfig)}>
        <RenderHTMLConfigProvider {...RENDER_CONFIG}>
          <RenderHTMLSource source={{ html }} contentWidth={width} />
        </RenderHTMLConfigProvider>
      </TRenderEngineProvider>
    </RichTextContext>
  );
}
