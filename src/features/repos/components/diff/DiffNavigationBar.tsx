import previousIcon from '@iconify-icons/material-symbols/chevron-left-rounded';
import nextIcon from '@iconify-icons/material-symbols/chevron-right-rounded';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDisclosure } from '../../../../shared/hooks';
import { spacing } from '../../../../shared/theme';
import { Button, IconButton, IconTile, OptionSheet } from '../../../../shared/ui';
import { formatChange, type FileChange } from '../../model/fileChange';
import { CHANGE_APPEARANCE } from '../changeAppearance';

interface DiffNavigationBarProps {
  changes: readonly FileChange[];
  index: number;
  accessory?: ReactNode;
  onIndexChange: (index: number) => void;
}

function toFileOption(change: FileChange, index: number) {
  const { title, location } = formatChange(change);
  const leading = <IconTile {...CHANGE_APPEARANCE[change.changeType]} />;
  return { value: index, label: title, caption: location, leading };
}

export function DiffNavigationBar(props: DiffNavigationBarProps) {
  const { changes, index, accessory, onIndexChange } = props;
  const { t } = useTranslation('repos');
  const fileSheet = useDisclosure();

  return (
    <View style={styles.bar}>
      {accessory}
      <View style={[styles.stepper, !accessory && styles.fullWidthStepper]}>
        <IconButton
          icon={previousIcon}
          label={t('diff.previousFile')}
          disabled={index === 0}
          onPress={() => onIndexChange(index - 1)}
        />
        <Button
          variant="text"
          label={t('diff.position', { position: index + 1, total: changes.length })}
          onPress={fileSheet.open}
        />
        <IconButton
          icon={nextIcon}
          label={t('diff.nextFile')}
          disabled={index === changes.length - 1}
          onPress={() => onIndexChange(index + 1)}
        />
      </View>
      {fileSheet.isOpen && (
        <OptionSheet
          title={t('diff.changedFiles')}
          options={changes.map(toFileOption)}
          selectedValue={index}
          onSelect={onIndexChange}
          onClose={fileSheet.close}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
  },
  stepper: { flexDirection: 'row', alignItems: 'center', marginLeft: 'auto' },
  fullWidthStepper: { flex: 1, justifyContent: 'space-between' },
});
