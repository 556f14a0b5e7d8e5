import {
  isDomElement,
  isDomText,
  type CustomRendererProps,
  type Node,
  type TBlock,
} from '@native-html/render';
import { ScrollView, View } from 'react-native';
import { defineStyles, radii, spacing } from '../../theme';
import { Text } from '../../ui';
import { splitIntoChunks } from '../../utils/splitIntoChunks';

/** iOS draws a very tall `Text` blank. */
const LINES_PER_CHUNK = 100;

/** The service's editor writes each line of a code block as a `div`. */
function getCodeText(node: Node | null): string {
  if (!isDomElement(node)) {
    return isDomText(node) ? node.data : '';
  }
  const text = node.children.map(getCodeText).join('');
  const endsLine = ['br', 'div', 'p'].includes(node.name) && !text.endsWith('\n');
  return endsLine ? `${text}\n` : text;
}

export function CodeBlockRenderer({ tnode, style }: CustomRendererProps<TBlock>) {
  const styles = useStyles();
  const lines = getCodeText(tnode.domNode).trimEnd().split(/\r?\n/);

  return (
    <View style={[style, styles.block]}>
      <ScrollView horizontal>
        <View style={styles.lines}>
          {splitIntoChunks(lines, LINES_PER_CHUNK).map((chunk, index) => (
            <Text key={index} selectable variant="code" color="codeForeground">
              {chunk.join('\n')}
            </Text>
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  block: { overflow: 'hidden', borderRadius: radii.sm, backgroundColor: colors.codeBackground },
  lines: { paddingHorizontal: spacing.md, paddingVertical: spacing.ms },
}));
