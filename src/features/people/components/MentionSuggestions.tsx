import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import type { Identity } from '../../../shared/api';
import { defineStyles, MIN_TOUCH_TARGET_DP, radii, spacing } from '../../../shared/theme';
import { Avatar, Text, Touchable } from '../../../shared/ui';
import { matchesSearch } from '../../../shared/utils/matchesSearch';
import { usePeopleSearch } from '../hooks/usePeopleSearch';

const MAX_SUGGESTION_COUNT = 10;

interface MentionSuggestionsProps {
  project: string;
  searchText: string;
  onSelect: (person: Identity) => void;
}

/** One line that scrolls sideways, so that it fits above the keyboard on a small phone. */
export function MentionSuggestions({ project, searchText, onSelect }: MentionSuggestionsProps) {
  const { t } = useTranslation('people');
  const styles = useStyles();
  const { people } = usePeopleSearch(project, searchText);
  const suggestions = people
    // Colleagues share a mail domain, so it would match everyone.
    .filter(({ displayName, uniqueName }) =>
      matchesSearch(`${displayName} ${uniqueName.replace(/@.*/, '')}`, searchText),
    )
    .slice(0, MAX_SUGGESTION_COUNT);

  function getLabel(person: Identity): string {
    const isAmbiguous = suggestions.some(
      other => other !== person && other.displayName === person.displayName,
    );
    return isAmbiguous ? `${person.displayName} (${person.uniqueName})` : person.displayName;
  }

  if (suggestions.length === 0) {
    return null;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      contentContainerStyle={styles.row}
    >
      {suggestions.map(person => (
        <Touchable
          key={person.id}
          aria-label={t('mention', { name: getLabel(person) })}
          style={styles.suggestion}
          onPress={() => onSelect(person)}
        >
          <Avatar identity={person} size={28} />
          <Text variant="label">{getLabel(person)}</Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = defineStyles(colors => ({
  row: { gap: spacing.sm },
  suggestion: {
    minHeight: MIN_TOUCH_TARGET_DP,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.sm,
    paddingRight: spacing.lg,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceVariant,
  },
}));
