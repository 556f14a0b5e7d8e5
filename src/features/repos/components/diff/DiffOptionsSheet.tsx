import { useTranslation } from 'react-i18next';
import { Sheet, SheetBody, SwitchRow } from '../../../../shared/ui';
import { useDiffOptions } from '../../hooks/useDiffOptions';

export function DiffOptionsSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation(['repos', 'code']);
  const { isWrapped, setIsWrapped, ignoresWhitespace, setIgnoresWhitespace } = useDiffOptions();

  return (
    <Sheet title={t('diff.options')} onClose={onClose}>
      <SheetBody isFullWidth>
        <SwitchRow label={t('code:wrapLines')} value={isWrapped} onChange={setIsWrapped} />
        <SwitchRow
          label={t('diff.hideWhitespace')}
          value={ignoresWhitespace}
          onChange={setIgnoresWhitespace}
        />
      </SheetBody>
    </Sheet>
  );
}
