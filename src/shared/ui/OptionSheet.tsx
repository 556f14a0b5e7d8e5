import checkIcon from '@iconify-icons/material-symbols/check-rounded';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { hasQueryFailed, type QueryState } from '../api';
import { useIsOffline } from '../device';
import { spacing } from '../theme';
import { matchesSearch } from '../utils/matchesSearch';
import { ErrorState } from './EmptyState';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { OfflineBanner } from './OfflineBanner';
import { SearchField } from './SearchField';
import { SheetFlatList } from './SheetScrollViews';
import { Sheet, useCloseSheet, type SheetProps } from './Sheet';
import { ListSkeleton } from './Skeleton';
import { Text } from './Text';

const MAX_OPTIONS_WITHOUT_SEARCH = 8;

type OptionValue = string | number | null;

export interface Option<Value extends OptionValue> {
  value: Value;
  label: string;
  caption?: string;
  leading?: ReactNode;
  disabled?: boolean;
  /** Set when the service matched the option to the search text, which its label need not contain. */
  isSearchResult?: boolean;
}

interface OptionSheetProps<Value extends OptionValue> extends SheetProps {
  /** Undefined while `query` loads. */
  options: Option<Value>[] | undefined;
  /** The source of `options`, for the error state. */
  query?: QueryState;
  selectedValue?: Value;
  /** Disables the options offline. */
  isMutation?: boolean;
  /** Called on each keystroke, for a caller that also searches on the service. */
  onSearch?: (searchText: string) => void;
  /** Called at once, while the sheet closes. To open another sheet next, use `MenuSheet`. */
  onSelect: (value: Value) => void;
}

function matchesOption(option: Option<OptionValue>, searchText: string): boolean {
  const { label, caption = '', isSearchResult } = option;
  return isSearchResult || matchesSearch(`${label} ${caption}`, searchText);
}

function OptionsPlaceholder({ isLoaded, query }: { isLoaded: boolean; query?: QueryState }) {
  const { t } = useTranslation();

  if (query && hasQueryFailed(query)) {
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  }
  if (!isLoaded || query?.isFetching) {
    return <ListSkeleton rowCount={4} />;
  }
  return (
    <Text color="mutedText" style={styles.noMatches}>
      {t('noMatches')}
    </Text>
  );
}

function OptionList<Value extends OptionValue>(props: OptionSheetProps<Value>) {
  const { options = [], query, selectedValue, isMutation, onSearch, onSelect } = props;
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  const isBlockedOffline = useIsOffline() && isMutation;
  const [searchText, setSearchText] = useState('');
  const [hasSelected, setHasSelected] = useState(false);
  const isSearchable = onSearch !== undefined || options.length > MAX_OPTIONS_WITHOUT_SEARCH;

  function handleSearch(text: string) {
    setSearchText(text);
    onSearch?.(text);
  }

  function handleSelect(value: Value) {
    if (!hasSelected) {
      setHasSelected(true);
      closeSheet();
      onSelect(value);
    }
  }

  return (
    <View style={[styles.list, isSearchable && styles.searchableList]}>
      {isBlockedOffline && <OfflineBanner />}
      {isSearchable && (
        <SearchField label={t('search')} value={searchText} onChangeText={handleSearch} />
      )}
      <SheetFlatList
        data={options.filter(option => matchesOption(option, searchText))}
        keyExtractor={option => String(option.value)}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={16}
        windowSize={5}
        ListEmptyComponent={<OptionsPlaceholder isLoaded={!!props.options} query={query} />}
        renderItem={({ item: { value, label, caption, leading, disabled } }) => (
          <ListRow
            role="radio"
            aria-label={label}
            aria-checked={value === selectedValue}
            title={label}
            titleVariant={value === selectedValue ? 'rowTitle' : 'body'}
            caption={caption}
            leading={leading}
            trailing={value === selectedValue && <Icon source={checkIcon} color="primary" />}
            disabled={isBlockedOffline || disabled}
            onPress={() => handleSelect(value)}
          />
        )}
      />
    </View>
  );
}

/** A sheet that selects one value. It adds a search field above eight options. */
export function OptionSheet<Value extends OptionValue>(props: OptionSheetProps<Value>) {
  return (
    <Sheet title={props.title} onClose={props.onClose}>
      <OptionList {...props} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { flexShrink: 1, paddingBottom: spacing.sm },
  // A fixed height keeps the search field still while the results change.
  searchableList: { height: 480 },
  noMatches: { padding: spacing.xl, textAlign: 'center' },
});
