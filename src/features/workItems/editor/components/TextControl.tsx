import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_TARGET_DP } from '../../../../shared/theme';
import { TextField } from '../../../../shared/ui';
import { ESTIMATE_FIELDS, FIELD } from '../../model/fieldNames';
import { MAX_TITLE_LENGTH } from '../../model/workItem';
import type { ControlProps } from './controlProps';

/** The title shows its length from this many characters. */
const TITLE_COUNTER_THRESHOLD = 200;

export function TextControl({ form, field, onChange, ...props }: ControlProps<string>) {
  const { t } = useTranslation('workItems');
  const { referenceName, dataType } = field;
  const inputProps = { ...props, onChangeText: onChange };

  if (referenceName === FIELD.title) {
    const { length } = props.value.trim();
    return (
      <TextField
        {...inputProps}
        multiline
        autoFocus={!form.workItem}
        submitBehavior="blurAndSubmit"
        enterKeyHint="done"
        placeholder={t('editor.titlePlaceholder')}
        hint={length >= TITLE_COUNTER_THRESHOLD ? `${length} / ${MAX_TITLE_LENGTH}` : undefined}
        style={styles.title}
      />
    );
  }
  if (referenceName === FIELD.tags) {
    return <TextField {...inputProps} autoCapitalize="none" hint={t('editor.tagsHint')} />;
  }
  if (ESTIMATE_FIELDS.includes(referenceName)) {
    return <TextField {...inputProps} keyboardType="decimal-pad" />;
  }
  if (dataType === 'string' || dataType === 'plainText') {
    return <TextField {...inputProps} multiline={dataType === 'plainText'} />;
  }
  // Unlike the decimal pad, this keyboard has the hyphen for dates and negative numbers.
  return (
    <TextField
      {...inputProps}
      keyboardType="numbers-and-punctuation"
      placeholder={dataType === 'dateTime' ? t('editor.datePlaceholder') : undefined}
    />
  );
}

const styles = StyleSheet.create({
  title: { minHeight: MIN_TOUCH_TARGET_DP },
});
