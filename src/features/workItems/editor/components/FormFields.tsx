import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View, type ScrollView } from 'react-native';
import { MIN_TOUCH_TARGET_DP, spacing } from '../../../../shared/theme';
import { ErrorState, FormContent, Skeleton, SkeletonBlock } from '../../../../shared/ui';
import { toTypeOption } from '../../components/options';
import type { Editor } from '../hooks/useEditorForm';
import type { EditorField } from '../model/form';
import { ChoiceControl } from './ChoiceControl';
import { FieldControl } from './FieldControl';

/** Two fields share a row from this width, measured at the default text size. */
const TWO_COLUMN_WIDTH_DP = 320;

interface FormFieldsProps {
  ref: Ref<ScrollView>;
  editor: Editor;
  /** Blocks input that a pending request would not include. */
  isLocked: boolean;
  onFieldLayout: (referenceName: string, offset: number) => void;
}

function hasShortValue({ dataType, allowedValues }: EditorField): boolean {
  return dataType === 'string'
    ? allowedValues.length > 0
    : !['html', 'plainText', 'identity'].includes(dataType);
}

function FormSkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      {[4, 1, 1, 1].map((heightFactor, index) => (
        <View key={index} style={styles.skeletonField}>
          <SkeletonBlock width={88} />
          <SkeletonBlock height={heightFactor * MIN_TOUCH_TARGET_DP} />
        </View>
      ))}
    </Skeleton>
  );
}

export function FormFields({ ref, editor, isLocked, onFieldLayout }: FormFieldsProps) {
  const { t } = useTranslation('workItems');
  const { width, fontScale } = useWindowDimensions();
  const { isNewItem, form, fieldErrors, setInput, setType } = editor;
  const { types, isLoaded, query } = editor.sources;
  const hasTwoColumns = width / fontScale >= TWO_COLUMN_WIDTH_DP;
  const typeOptions = types
    ?.filter(({ isCreatable }) => isCreatable)
    .map(type => toTypeOption(form.project, type));

  return (
    <FormContent ref={ref} contentContainerStyle={[styles.grid, isLocked && styles.locked]}>
      {isNewItem && (
        <View style={styles.fullWidth}>
          <ChoiceControl
            label={t('fields.type')}
            value={form.type}
            options={typeOptions}
            query={query}
            onChange={setType}
          />
        </View>
      )}
      {form.fields.map(field => (
        <View
          key={field.referenceName}
          style={hasTwoColumns && hasShortValue(field) ? styles.halfWidth : styles.fullWidth}
          onLayout={({ nativeEvent }) => onFieldLayout(field.referenceName, nativeEvent.layout.y)}
        >
          <FieldControl
            form={form}
            field={field}
            error={fieldErrors.find(({ referenceName }) => referenceName === field.referenceName)}
            onChange={input => setInput(field.referenceName, input)}
          />
        </View>
      ))}
      {!isLoaded && (
        <View style={styles.fullWidth}>
          {query.error ? (
            <ErrorState error={query.error} onRetry={query.refetch} />
          ) : (
            <FormSkeleton />
          )}
        </View>
      )}
    </FormContent>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'flex-start',
    columnGap: spacing.md,
  },
  locked: { opacity: 0.6, pointerEvents: 'box-only' },
  fullWidth: { width: '100%' },
  halfWidth: { width: '40%', flexGrow: 1 },
  skeleton: { gap: spacing.lg },
  skeletonField: { gap: spacing.ms, paddingTop: spacing.xxs },
});
