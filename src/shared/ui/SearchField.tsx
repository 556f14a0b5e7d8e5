import clearIcon from '@iconify-icons/material-symbols/close-rounded';
import searchIcon from '@iconify-icons/material-symbols/search-rounded';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { defineStyles, radii, spacing } from '../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextInput, type TextInputProps } from './TextInput';

interface SearchFieldProps extends TextInputProps {
  /** The accessible name, and the default placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, ...props }: SearchFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.field}>
      <Icon source={searchIcon} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        {...props}
      />
      {props.value !== '' && (
        <IconButton
          icon={clearIcon}
          label={t('clearSearch')}
          color="mutedText"
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    marginVertical: spacing.xxs,
    paddingLeft: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.surfaceVariant,
  },
}));
