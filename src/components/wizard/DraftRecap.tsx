import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Account, Office } from '../../domain/api.gen';
import { selectOffice, type Draft, type Step } from '../../domain/draft';
import { ParcelRow } from '../parcel/ParcelRow';
import { Card, ListRow, RowsCard } from '../ui';
import { OfficeRow } from './OfficeRow';
import { REASON_ICONS } from './ReasonTiles';

type Props = {
  draft: Draft;
  account: Account;
  /** Undefined until the offices are loaded. */
  offices: Office[] | undefined;
  onEditStep: (step: Step) => void;
};

/** Each row opens the step or screen that edits it, unless the draft is locked. */
export function DraftRecap({ draft, account, offices, onEditStep }: Props) {
  const { t } = useTranslation('wizard');
  const navigation = useNavigation();
  const { parcel, reason, isOutcomeUnknown: isLocked } = draft;
  const office = selectOffice(offices ?? [], draft.officeId);
  const lotNumbers = draft.lotNumbers.trim();
  const postalAddress = `${account.address}, ${account.postcode}\u00a0${account.city}`;
  const replyAddress = office?.acceptsEmail ? account.email : postalAddress;

  return (
    <>
      <Card isPadded={false}>
        <ParcelRow
          parcel={parcel}
          subtitle={lotNumbers ? t('submit.lots', { lotNumbers }) : parcel.id}
          onPress={isLocked ? undefined : () => onEditStep('parcel')}
        />
      </Card>
      <RowsCard>
        {reason && (
          <ListRow
            icon={REASON_ICONS[reason]}
            title={t(`reasons.${reason}`)}
            subtitle={draft.reasonText.trim()}
            onPress={isLocked ? undefined : () => onEditStep('reason')}
          />
        )}
        {offices && (
          <OfficeRow
            office={office}
            onPress={isLocked || offices.length < 2 ? undefined : () => onEditStep('parcel')}
          />
        )}
        <ListRow
          icon="account-outline"
          title={account.fullName}
          subtitle={offices ? t('submit.replyTo', { address: replyAddress }) : postalAddress}
          onPress={isLocked ? undefined : () => navigation.navigate('EditProfile')}
        />
      </RowsCard>
    </>
  );
}
