import { useFocusEffect } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { LimitNotice } from '../../components/billing/LimitNotice';
import { Button, Notice, RetryButton, Text } from '../../components/ui';
import { CorrectionButton } from '../../components/wizard/CorrectionButton';
import { DraftRecap } from '../../components/wizard/DraftRecap';
import { OfficePlaceholder } from '../../components/wizard/OfficePlaceholder';
import { StepLayout } from '../../components/wizard/StepLayout';
import { findCorrection, selectOffice } from '../../domain/draft';
import { useCurrentAccount } from '../../hooks/useCurrentAccount';
import { useIsOnline } from '../../hooks/useIsOnline';
import { ApiError, ConnectionError } from '../../services/errors';
import { useOffices } from '../../services/offices';
import { isConclusiveRefusal, useSubmitDraft } from '../../services/submission';
import type { StepProps } from './stepProps';

export function SubmitStep({ draft, onChange, onEditStep }: StepProps) {
  const { t } = useTranslation('wizard');
  const isOnline = useIsOnline();
  const { data: account, error: accountError, refetch: refetchAccount } = useCurrentAccount();
  const { data: offices, error: officesError, refetch: refetchOffices } = useOffices(draft.parcel);
  const { submitDraft, isSending, error, clearError } = useSubmitDraft(draft.id);
  // The user may be back from correcting the profile.
  useFocusEffect(clearError);
  if (!account) return null;

  const { reachedLimit } = account.quota;
  const refusal = isConclusiveRefusal(error) ? error : undefined;
  const correction = account.creditCount === 0 ? 'credit' : refusal && findCorrection(refusal);
  const isDuplicate = refusal?.code === 'duplicate_request';
  const isEmail = selectOffice(offices ?? [], draft.officeId)?.acceptsEmail;

  function getStepState() {
    if (isSending) return 'sending';
    if (draft.isOutcomeUnknown) return 'outcomeUnknown';
    if (!isOnline || accountError instanceof ConnectionError) return 'unreachable';
    if (reachedLimit) return 'limited';
    if (correction) return 'needsCorrection';
    return offices ? 'ready' : 'officeUnknown';
  }
  const state = getStepState();

  const footerErrors: Partial<Record<typeof state, string>> = {
    outcomeUnknown: error instanceof ApiError ? error.message : t('submit.connectionNeeded'),
    unreachable: t('submit.connectionNeeded'),
    needsCorrection: correction === 'credit' ? t('submit.noCredit') : refusal?.message,
    ready: refusal?.message,
  };

  function confirmSubmit() {
    if (isDuplicate) onChange({ confirmDuplicate: true });
    submitDraft();
  }

  const footer =
    state === 'needsCorrection' && correction ? (
      <CorrectionButton correction={correction} onEditStep={(step) => onEditStep(step, refusal)} />
    ) : (
      <Button
        label={t(isDuplicate ? 'submit.repeat' : isEmail ? 'submit.send' : 'submit.finalize')}
        icon={isEmail ? 'send' : 'check'}
        isLoading={state === 'sending'}
        isDisabled={state !== 'ready' && state !== 'sending'}
        onPress={confirmSubmit}
      />
    );

  return (
    <StepLayout title={t('submit.title')} error={footerErrors[state]} footer={footer}>
      {state === 'outcomeUnknown' && (
        <Notice
          tone="warning"
          icon="cloud-question-outline"
          title={t('submit.unknownTitle')}
          message={t('submit.unknownMessage')}
        >
          {isOnline && <RetryButton onPress={submitDraft} />}
        </Notice>
      )}
      {state === 'unreachable' && (
        <Notice tone="warning" icon="cloud-off-outline" message={t('submit.draftKept')}>
          {isOnline && (
            <RetryButton onPress={() => Promise.all([refetchAccount(), refetchOffices()])} />
          )}
        </Notice>
      )}
      {state === 'limited' && reachedLimit && <LimitNotice limit={reachedLimit} />}
      {state === 'officeUnknown' && (
        <OfficePlaceholder error={officesError} onRetry={refetchOffices} />
      )}
      {state === 'ready' && error && !refusal && <Notice message={t('submit.notReceived')} />}
      <DraftRecap draft={draft} account={account} offices={offices} onEditStep={onEditStep} />
      {offices && (
        <Text variant="caption" color="secondary">
          {t(isEmail ? 'submit.emailTerms' : 'submit.postalTerms')}
        </Text>
      )}
    </StepLayout>
  );
}
