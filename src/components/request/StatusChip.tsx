import { useTranslation } from 'react-i18next';

import type { Request } from '../../domain/api.gen';
import type { Tone } from '../../theme';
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

export function StatusChip({ request }: { request: Request }) {
  const { t } = useTranslation('requests');
  const status = getDisplayStatus(request);
  return <Chip label={t(`chips.${status}`)} tone={TONES[status]} />;
}
