import { useTranslation } from 'react-i18next';

import type { Request } from '../../domain/api.gen';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import type { Tone } from '../../theme';
import { ParcelRow } from '../parcel/ParcelRow';
import { Chip } from '../ui';

const TONES = {
  failed: 'danger',
  ready_to_post: 'warning',
  overdue: 'warning',
  queued: 'neutral',
  submitted: 'info',
  posted: 'info',
  delivered: 'info',
  taken_in_charge: 'info',
  notified: 'success',
} satisfies Record<string, Tone>;

function getDisplayStatus({ status, sentAt, deadline }: Request): keyof typeof TONES {
  if (deadline?.isOverdue) return 'overdue';
  return status === 'submitted' && !sentAt ? 'queued' : status;
}

type Props = { request: Request; date?: string; onPress?: () => void };

/** Where a chip would squeeze the parcel's name, the status is a line of the subtitle. */
export function RequestRow({ request, date, onPress }: Props) {
  const { t } = useTranslation(['requests', 'wizard']);
  const isNarrow = useIsNarrow();
  const status = getDisplayStatus(request);
  const label = t(`chips.${status}`);
  const summary = [t(`wizard:reasons.${request.reason}`), date].filter(Boolean).join(' · ');
  return (
    <ParcelRow
      parcel={request.parcel}
      subtitle={isNarrow ? `${summary}\n${label}` : summary}
      trailing={isNarrow ? undefined : <Chip label={label} tone={TONES[status]} />}
      onPress={onPress}
    />
  );
}
