import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../shared/hooks';
import type { Tone } from '../../../shared/theme';
import { Badge, ListRow } from '../../../shared/ui';
import type { DiagnosticsEntry } from '../diagnosticsSlice';

function getOutcomeTone(outcome: DiagnosticsEntry['outcome']): Tone {
  if (typeof outcome === 'string') {
    return outcome === 'aborted' ? 'neutral' : 'warning';
  }
  // The service answers a bad token with 203.
  return outcome >= 400 || outcome === 203 ? 'error' : 'success';
}

export function DiagnosticsRow({ entry }: { entry: DiagnosticsEntry }) {
  const { t } = useTranslation('settings');
  const { formatDateTime } = useFormatters();
  const { method, routeTemplate, outcome, durationMs, finishedAt } = entry;
  const failure = outcome === 'timeout' || outcome === 'aborted' ? outcome : 'network';
  const outcomeLabel =
    typeof outcome === 'number' ? String(outcome) : t(`diagnostics.outcome.${failure}`);

  return (
    <ListRow
      title={routeTemplate}
      titleVariant="code"
      caption={t('diagnostics.entry', { method, durationMs, time: formatDateTime(finishedAt) })}
      trailing={<Badge label={outcomeLabel} tone={getOutcomeTone(outcome)} />}
    />
  );
}
