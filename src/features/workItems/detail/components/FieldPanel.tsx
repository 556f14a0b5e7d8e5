import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../../shared/theme';
import { Badge, Panel, Text } from '../../../../shared/ui';
import { FIELD } from '../../model/fieldNames';
import type { FieldDefinition } from '../../model/process';
import type { WorkItem } from '../../model/workItem';
import { useFieldFormatter } from '../hooks/useFieldFormatter';
import { getFilledFields } from '../model/fields';

const MAX_HALF_WIDTH_LENGTH = 40;

interface FieldPanelProps {
  workItem: WorkItem;
  definitions: FieldDefinition[];
}

function FieldCell({ label, text }: { label: string; text: string }) {
  return (
    <View accessible style={[styles.cell, text.length > MAX_HALF_WIDTH_LENGTH && styles.wideCell]}>
      <Text variant="caption" color="mutedText">
        {label}
      </Text>
      <Text selectable>{text}</Text>
    </View>
  );
}

/** The tags, then the filled fields that are not rich text. What a list row holds comes first. */
export function FieldPanel({ workItem, definitions }: FieldPanelProps) {
  const { t } = useTranslation('workItemDetail');
  const formatFieldValue = useFieldFormatter();
  const createdBy = workItem.fields['System.CreatedBy'];
  const values = {
    ...workItem.fields,
    [FIELD.iterationPath]: workItem.iterationPath,
    [FIELD.areaPath]: workItem.areaPath,
    [FIELD.priority]: workItem.priority,
    [FIELD.remainingWork]: workItem.remainingWork,
  };
  const fields = getFilledFields(values, definitions).filter(field => field.dataType !== 'html');

  return (
    <Panel>
      {workItem.tags.length > 0 && (
        <View style={styles.tags}>
          {workItem.tags.map(tag => (
            <Badge key={tag} label={tag} />
          ))}
        </View>
      )}
      <View style={styles.grid}>
        {fields.map(field => (
          <FieldCell
            key={field.referenceName}
            label={field.name}
            text={formatFieldValue(field.value, field)}
          />
        ))}
        {typeof createdBy === 'object' ? (
          <FieldCell label={t('fields.createdBy')} text={createdBy.displayName} />
        ) : null}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  cell: { width: '50%', paddingRight: spacing.sm },
  wideCell: { width: '100%' },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
