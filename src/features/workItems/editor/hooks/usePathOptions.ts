import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../../shared/hooks';
import type { Option } from '../../../../shared/ui';
import type { PathNode } from '../../api/processRequests';
import { formatPath } from '../../model/paths';

/** Returns an option per path. Finished iterations come last, the most recent first. */
export function usePathOptions(nodes: PathNode[] | undefined): Option<string>[] | undefined {
  const { t } = useTranslation('workItems');
  const { formatDate } = useFormatters();
  const today = lightFormat(new Date(), 'yyyy-MM-dd');

  function formatSchedule({ startDay, finishDay }: PathNode): string | undefined {
    if (!startDay || !finishDay) {
      return undefined;
    }
    const dates = {
      start: formatDate(parseISO(startDay)),
      finish: formatDate(parseISO(finishDay)),
    };
    const isCurrent = startDay <= today && today <= finishDay;
    return t(isCurrent ? 'editor.currentSchedule' : 'editor.schedule', dates);
  }

  if (!nodes) {
    return undefined;
  }
  const isFinished = ({ finishDay }: PathNode) => finishDay !== undefined && finishDay < today;
  return [...nodes.filter(node => !isFinished(node)), ...nodes.filter(isFinished).reverse()].map(
    node => ({ value: node.path, label: formatPath(node.path), caption: formatSchedule(node) }),
  );
}
