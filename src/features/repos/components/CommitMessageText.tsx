import { useOpenLink } from '../../../shared/navigation/LinkContext';
import type { TextVariant } from '../../../shared/theme';
import { Text } from '../../../shared/ui';
import { splitReferences } from '../model/commit';

interface CommitMessageTextProps {
  text: string;
  variant: TextVariant;
}

/** Plain text in which references to work items and pull requests are links. */
export function CommitMessageText({ text, variant }: CommitMessageTextProps) {
  const openLink = useOpenLink();

  return (
    <Text selectable variant={variant}>
      {splitReferences(text).map(({ text: partText, link }, index) =>
        link ? (
          <Text
            key={index}
            role="link"
            variant={variant}
            color="primary"
            onPress={() => openLink(link)}
          >
            {partText}
          </Text>
        ) : (
          partText
        ),
      )}
    </Text>
  );
}
