import { TChildrenRenderer, type CustomRendererProps, type TBlock } from '@native-html/render';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../ui';

const BLOCKS_PER_PAGE = 100;

/** Mounts a long document a page at a time, because rich text is not virtualized. */
export function BodyRenderer({ tnode }: CustomRendererProps<TBlock>) {
  const { t } = useTranslation('comments');
  const [blockCount, setBlockCount] = useState(BLOCKS_PER_PAGE);

  return (
    <View>
      <TChildrenRenderer tchildren={tnode.children.slice(0, blockCount)} />
      {tnode.children.length > blockCount && (
        <Button
          label={t('richText.showMore')}
          variant="text"
          onPress={() => setBlockCount(blockCount + BLOCKS_PER_PAGE)}
        />
      )}
    </View>
  );
}
