import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Request } from '../../domain/api.gen';
import { canAppeal } from '../../domain/requestTracking';
import { useFormat } from '../../hooks/useFormat';
import { useOpenLink } from '../../hooks/useOpenLink';
import { Icon, ListRow, Notice, RowsCard, SectionTitle } from '../ui';
import { PushOffer } from './PushOffer';

const TAX_PORTAL_URL = 'https://www.impots.gouv.fr';
const CADA_URL = 'https://www.cada.fr';

/** The date by which the office must reply and, once it has passed, what the user can do. */
export function DeadlineSection({ request }: { request: Request }) {
  const { t } = useTranslation('requests');
  const { formatDay } = useFormat();
  const navigation = useNavigation();
  const openLink = useOpenLink();
  if (!request.deadline) return null;

  const { responseDueOn, appealDueOn, isEstimate, isOverdue } = request.deadline;
  const date = formatDay(responseDueOn);
  if (!isOverdue) {
    return (
      <>
        <Notice
          icon="calendar-clock"
          title={t(isEstimate ? 'deadline.estimatedDue' : 'deadline.due', { date })}
          message={t('deadline.advice')}
        />
        <PushOffer benefit="deadline" />
      </>
    );
  }

  const appealKey = canAppeal(request.deadline, new Date()) ? 'appeal' : 'appealExpired';
  const externalIcon = <Icon name="open-in-new" size={18} />;
  return (
    <>
      <Notice
        tone="warning"
        icon="calendar-alert"
        title={t(isEstimate ? 'overdue.estimatedTitle' : 'overdue.title', { date })}
        message={t('overdue.message')}
      />
      <SectionTitle title={t('overdue.options')} />
      <RowsCard>
        <ListRow
          icon="email-edit-outline"
          title={t('overdue.followUp')}
          subtitle={t('overdue.followUpHint')}
          onPress={() =>
            navigation.navigate('RequestPdf', { requestId: request.id, document: 'followUp' })
          }
        />
        <ListRow
          icon="town-hall"
          title={t('overdue.townHall')}
          subtitle={t('overdue.townHallHint')}
        />
        <ListRow
          icon="message-lock-outline"
          title={t('overdue.messaging')}
          subtitle={t('overdue.messagingHint')}
          trailing={externalIcon}
          onPress={() => openLink(TAX_PORTAL_URL)}
        />
        <ListRow
          icon="scale-balance"
          title={t(`overdue.${appealKey}`, { date: formatDay(appealDueOn) })}
          subtitle={t(`overdue.${appealKey}Hint`)}
          trailing={externalIcon}
          onPress={() => openLink(CADA_URL)}
        />
      </RowsCard>
    </>
  );
}
