import arrowIcon from '@iconify-icons/material-symbols/arrow-forward-rounded';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../../../shared/hooks';
import { spacing } from '../../../../shared/theme';
import { Avatar, Icon, ListRow, Text } from '../../../../shared/ui';
import type { FieldDefinition } from '../../model/process';
import { useFieldFormatter } from '../hooks/useFieldFormatter';
import { useLinkTypeName } from '../hooks/useLinkTypeName';
import type { HistoryChange, HistoryEntry } from '../model/history';
import { getLinkReference } from '../model/links';

interface HistoryRowProps {
  entry: HistoryEntry;
  definitions: FieldDefinition[];
}

interface ChangeLineProps {
  change: HistoryChange;
  definitions: FieldDefinition[];
}

function ChangeLine({ change, definitions }: ChangeLineProps) {
  const { t } = useTranslation('workItemDetail');
  const formatFieldValue = useFieldFormatter();
  const getLinkTypeName = useLinkTypeName();
  const field =
    change.kind === 'field'
      ? definitions.find(({ referenceName }) => referenceName === change.referenceName)
      : undefined;

  function describeChange(): string {
    switch (change.kind) {
      case 'created':
        return t('history.created');
      case 'field':
        return field
          ? t('history.editedField', { name: field.name })
          : t('history.editedUnknownField');
      case 'comment':
        return t(`history.comment.${change.action}`);
      case 'attachment':
        return t(`history.attachment.${change.action}`, { name: change.name });
      case 'link':
        return t(`history.link.${change.action}`, {
          type: getLinkTypeName(change.link),
          reference: getLinkReference(change.link),
        });
    }
  }

  if (change.kind !== 'field' || !field || field.dataType === 'html') {
    return <Text variant="bodySmall">{describeChange()}</Text>;
  }
  const [oldText, newText] = [change.oldValue, change.newValue].map(value =>
    value === undefined ? t('history.none') : formatFieldValue(value, field),
  );
  return (
    <View
      accessible
      aria-label={t('history.changedField', { name: field.name, oldText, newText })}
      style={styles.fieldChange}
    >
      <Text variant="bodySmall">{field.name}</Text>
      <Text variant="bodySmall" color="mutedText">
        {oldText}
      </Text>
      <Icon source={arrowIcon} size={14} />
      <Text variant="label">{newText}</Text>
    </View>
  );
}

export function HistoryRow({ entry, definitions }: HistoryRowProps) {
  const { formatDateTime } = useFormatters();

  return (
    <ListRow
      title={entry.author.displayName}
      caption={entry.changedDate && formatDateTime(entry.changedDate)}
      leading={<Avatar identity={entry.author} />}
    >
      <View style={styles.changes}>
        {entry.changes.map((change, index) => (
          <ChangeLine key={index} change={change} definitions={definitions} />
        ))}
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  changes: { gap: spacing.xxs, marginTop: spacing.xxs },
  fieldChange: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xs,
  },
});
