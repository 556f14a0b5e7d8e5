import moreIcon from '@iconify-icons/material-symbols/more-horiz';
import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton';

/** The header button that opens a screen's menu. The screen renders the sheet, not the header. */
export function MoreButton(props: { disabled?: boolean; onPress: () => void }) {
  const { t } = useTranslation();
  return <IconButton icon={moreIcon} label={t('moreActions')} {...props} />;
}
