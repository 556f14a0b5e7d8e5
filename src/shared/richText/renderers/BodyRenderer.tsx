import { TChildrenRenderer, type CustomRendererProps, type TBlock } from '@native-html/render';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useShowMore } from '../../hooks';
import { Button } from '../../ui';

const BLOCKS_PER_PAGE = 100;

/** Mounts a long document a page at a time, because rich text is not virtualized. */
export function BodyRenderer({ tnode }: CustomRendererProps<TBlock>) {
  const { t } = useTranslation('comments');
  const { visibleItems, hiddenCount, showMore } = useShowMore(tnode.children, BLOCKS_PER_PAGE);

  return (
    <View>
      <TChildrenRenderer tchildren={visibleItems} />
      {hiddenCount > 0 && (
        <Button label={t('richText.showMore')} variant="text" onPress={showMore} />
      )}
    </View>
  );
}
