import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LimitNotice } from '../../components/billing/LimitNotice';
import { Button, Checkbox, Notice, Text, TextField } from '../../components/ui';
import { OfficePicker } from '../../components/wizard/OfficePicker';
import { OfficePlaceholder } from '../../components/wizard/OfficePlaceholder';
import { ParcelSummary } from '../../components/wizard/ParcelSummary';
import { StepLayout } from '../../components/wizard/StepLayout';
import { MAX_LOT_NUMBERS_LENGTH, selectOffice } from '../../domain/draft';
import { useFormat } from '../../hooks/useFormat';
import { useAccount } from '../../services/account';
import { useOffices } from '../../services/offices';
import { useRecentRequest } from '../../services/requests';
import type { StepProps } from './stepProps';

export function ParcelStep({ draft, refusal, onChange, onContinue }: StepProps) {
  const { t } = useTranslation(['wizard', 'common']);
  const { formatDay } = useFormat();
  const { data: offices, error: officesError, refetch: refetchOffices } = useOffices(draft.parcel);
  const submittedAt = useRecentRequest(draft.parcel.id).data?.submittedAt;
  const reachedLimit = useAccount().data?.quota.reachedLimit;
  const [hasTriedToContinue, setHasTriedToContinue] = useState(false);
  const office = selectOffice(offices ?? [], draft.officeId);
  const needsConfirmation = submittedAt !== undefined && !draft.confirmDuplicate;

  const lotNumbersError = refusal?.field === 'lotNumbers' ? refusal.message : undefined;
  const isOfficeRefused = refusal?.field === 'officeId';
  useEffect(() => {
    if (isOfficeRefused) void refetchOffices();
  }, [isOfficeRefused, refetchOffices]);

  function confirmParcel() {
    if (needsConfirmation) return setHasTriedToContinue(true);
    if (offices) onChange({ officeId: office?.id });
    onContinue();
  }

  return (
    <StepLayout
      title={t('parcel.title')}
      error={hasTriedToContinue && needsConfirmation ? t('parcel.repeatRequired') : undefined}
      footer={<Button label={t('common:continue')} onPress={confirmParcel} />}
    >
      <ParcelSummary parcel={draft.parcel} />
      <Text variant="caption" color="secondary">
        {t('parcel.explanation')}
      </Text>
      {reachedLimit && <LimitNotice limit={reachedLimit} />}
      {submittedAt && (
        <Notice
          tone="warning"
          icon="history"
          message={t('parcel.repeat', { date: formatDay(submittedAt) })}
        >
          <Checkbox
            label={t('parcel.confirmRepeat')}
            isChecked={draft.confirmDuplicate}
            onChange={(confirmDuplicate) => onChange({ confirmDuplicate })}
          />
        </Notice>
      )}
      <Text variant="strong" role="heading">
        {t('office.title')}
      </Text>
      {isOfficeRefused && <Notice tone="danger" message={refusal.message} />}
      {offices ? (
        <OfficePicker
          offices={offices}
          selected={office}
          onSelect={(officeId) => onChange({ officeId })}
        />
      ) : (
        <OfficePlaceholder error={officesError} onRetry={refetchOffices} />
      )}
      <TextField
        label={t('parcel.lots')}
        hint={t('parcel.lotsHint')}
        placeholder={t('parcel.lotsPlaceholder')}
        error={lotNumbersError}
        autoFocus={!!lotNumbersError}
        value={draft.lotNumbers}
        onChangeText={(lotNumbers) => onChange({ lotNumbers })}
        maxLength={MAX_LOT_NUMBERS_LENGTH}
        keyboardType="numbers-and-punctuation"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
    </StepLayout>
  );
}
