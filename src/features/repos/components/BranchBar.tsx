import branchIcon from '@iconify-icons/material-symbols/fork-right-rounded';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDisclosure } from '../../../shared/hooks';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { defineStyles, spacing } from '../../../shared/theme';
import { Button, Chip } from '../../../shared/ui';
import type { BranchReference } from '../model/repository';
import { BranchSheet } from './BranchSheet';

interface BranchBarProps {
  reference: BranchReference;
  isDefaultBranch: boolean;
  onBranchChange: (branch: string) => void;
}

export function BranchBar({ reference, isDefaultBranch, onBranchChange }: BranchBarProps) {
  const { project, repository, branch } = reference;
  const { t } = useTranslation('repos');
  const styles = useStyles();
  const navigation = useStackNavigation();
  const branchSheet = useDisclosure();

  return (
    <View style={styles.bar}>
      <View style={styles.chip}>
        <Chip
          label={branch}
          accessibilityLabel={`${t('branch.title')}: ${branch}`}
          icon={branchIcon}
          opensSheet
          onPress={branchSheet.open}
        />
      </View>
      {!isDefaultBranch && (
        <Button
          variant="text"
          label={t('repository.createPullRequest')}
          style={styles.action}
          onPress={() =>
            navigation.navigate('PullRequestCreate', { project, repository, sourceBranch: branch })
          }
        />
      )}
      {branchSheet.isOpen && (
        <BranchSheet
          project={project}
          repository={repository}
          selectedBranch={branch}
          onSelect={onBranchChange}
          onClose={branchSheet.close}
        />
      )}
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingTop: spacing.xxs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xxs,
    backgroundColor: colors.surface,
  },
  chip: { flexShrink: 1 },
  action: { maxWidth: '55%' },
}));
