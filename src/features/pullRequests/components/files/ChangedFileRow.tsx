import commentIcon from '@iconify-icons/material-symbols/chat-bubble-outline-rounded';
import { View } from 'react-native';
import { defineStyles } from '../../../../shared/theme';
import { Badge } from '../../../../shared/ui';
import { FileChangeRow, type FileChange } from '../../../repos';
import { isUnresolved, type CommentThread } from '../../model/thread';
import { ViewedCheckbox } from './ViewedCheckbox';

interface ChangedFileRowProps {
  pullRequestId: number;
  change: FileChange;
  threads?: CommentThread[];
  onPress: () => void;
}

export function ChangedFileRow({ pullRequestId, change, threads, onPress }: ChangedFileRowProps) {
  const styles = useStyles();
  const threadBadge = threads && (
    <Badge
      icon={commentIcon}
      label={String(threads.length)}
      tone={threads.some(isUnresolved) ? 'warning' : 'neutral'}
    />
  );

  return (
    <View style={styles.row}>
      <View style={styles.file}>
        <FileChangeRow change={change} trailing={threadBadge} onPress={onPress} />
      </View>
      <ViewedCheckbox pullRequestId={pullRequestId} change={change} />
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  row: { flexDirection: 'row', backgroundColor: colors.surface },
  file: { flex: 1 },
}));
