import uncheckedIcon from '@iconify-icons/material-symbols/check-box-outline-blank';
import checkedIcon from '@iconify-icons/material-symbols/check-box-rounded';
import type { CustomRendererProps, TBlock } from '@native-html/render';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Icon } from '../../ui';

export function ListItemRenderer({ TDefaultRenderer, ...props }: CustomRendererProps<TBlock>) {
  const { t } = useTranslation('comments');
  const checkedAttribute = props.tnode.attributes['data-checked'];
  const isChecked = checkedAttribute === 'true';

  return (
    <View style={styles.item}>
      {checkedAttribute !== undefined && (
        <View
          accessible
          role="img"
          aria-label={isChecked ? t('richText.done') : t('richText.notDone')}
          style={styles.checkbox}
        >
          <Icon
            source={isChecked ? checkedIcon : uncheckedIcon}
            color={isChecked ? 'primary' : 'mutedText'}
            size={18}
          />
        </View>
      )}
      <TDefaultRenderer {...props} style={styles.content} />
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', gap: spacing.xs, paddingBottom: 2 },
  checkbox: { paddingTop: 2 },
  content: { flexShrink: 1 },
});
