import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View, type TextInput as NativeTextInput } from 'react-native';
import type { Identity } from '../../../shared/api';
import { defineStyles, MIN_TOUCH_TARGET_DP, radii, spacing } from '../../../shared/theme';
import { TextInput } from '../../../shared/ui';
import {
  findMentionQuery,
  insertMention,
  type CommentDraft,
  type MentionQuery,
} from '../model/mentions';
import { MentionSuggestions } from './MentionSuggestions';

interface CommentInputProps {
  project: string;
  draft: CommentDraft;
  /** The accessible name. Defaults to "Comment". */
  label?: string;
  placeholder?: string;
  autoFocus?: boolean;
  readOnly?: boolean;
  /** Starts several lines tall. */
  isExpanded?: boolean;
  trailing?: ReactNode;
  onChange: (draft: CommentDraft) => void;
}

/** A growing text field that suggests people after an `@`. */
export function CommentInput(props: CommentInputProps) {
  const { project, draft, label, placeholder, isExpanded, trailing, onChange, ...inputProps } =
    props;
  const { t } = useTranslation('comments');
  const styles = useStyles();
  const inputRef = useRef<NativeTextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const [cursorIndex, setCursorIndex] = useState(0);
  const mentionQuery = findMentionQuery(draft, cursorIndex);
  const { fontScale } = useWindowDimensions();
  // Returns the field to one line once its text has been sent.
  const emptyStyle = draft.text === '' && { height: MIN_TOUCH_TARGET_DP * fontScale };

  function handleMention(query: MentionQuery, person: Identity) {
    const nextDraft = insertMention(draft, query, person);
    setCursorIndex(query.endIndex + nextDraft.text.length - draft.text.length);
    onChange(nextDraft);
    inputRef.current?.focus();
  }

  return (
    <View style={styles.container}>
      {mentionQuery && (
        <MentionSuggestions
          project={project}
          searchText={mentionQuery.searchText}
          onSelect={person => handleMention(mentionQuery, person)}
        />
      )}
      <View style={styles.row}>
        <TextInput
          {...inputProps}
          ref={inputRef}
          multiline
          aria-label={label ?? t('label')}
          placeholder={placeholder ?? t('placeholder')}
          value={draft.text}
          style={[
            styles.input,
            emptyStyle,
            isExpanded && styles.expanded,
            isFocused && styles.focused,
          ]}
          onChangeText={text => onChange({ ...draft, text })}
          onSelectionChange={({ nativeEvent }) => setCursorIndex(nativeEvent.selection.end)}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
        />
        {trailing}
      </View>
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  container: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  input: {
    maxHeight: 140,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.md,
    paddingBottom: spacing.ms,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    textAlignVertical: 'top',
  },
  expanded: { minHeight: 112 },
  focused: { borderColor: colors.primary },
}));
