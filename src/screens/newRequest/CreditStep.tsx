import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { QuotaMeters } from '../../components/account/QuotaMeters';
import { CreditOffers } from '../../components/billing/CreditOffers';
import { LimitNotice } from '../../components/billing/LimitNotice';
import { Button, Card, IconTile, ListRow, Notice, OfflineNotice, Text } from '../../components/ui';
import { StepLayout } from '../../components/wizard/StepLayout';
import { useCurrentAccount } from '../../hooks/useCurrentAccount';
import type { StepProps } from './stepProps';

export function CreditStep({ onContinue, onClose }: StepProps) {
  const { t } = useTranslation(['wizard', 'common']);
  const navigation = useNavigation();
  const { data: account } = useCurrentAccount();
  if (!account) return null;

  const { creditCount, quota } = account;
  const { reachedLimit } = quota;
  const hasCredit = creditCount > 0;
  const state = reachedLimit ? 'limited' : hasCredit ? 'available' : 'empty';

  return (
    <StepLayout
      title={t(`credit.titles.${state}`)}
      footer={
        <>
          <Button
            label={t('common:continue')}
            isDisabled={state !== 'available'}
            onPress={onContinue}
          />
          {reachedLimit && <Button label={t('finishLater')} variant="text" onPress={onClose} />}
        </>
      }
    >
      {state !== 'empty' && <OfflineNotice />}
      {reachedLimit && <LimitNotice limit={reachedLimit} />}
      {hasCredit && (
        <Card isPadded={false}>
          <ListRow
            leading={<IconTile icon="ticket-confirmation-outline" tone="success" />}
            title={t('credit.count', { count: creditCount })}
            subtitle={t(reachedLimit ? 'credit.noOverride' : 'credit.spentOnSubmit')}
          />
        </Card>
      )}
      {state === 'empty' && <CreditOffers />}
      <Card>
        <Text variant="overline" color="secondary">
          {t('credit.limits')}
        </Text>
        <QuotaMeters quota={quota} />
      </Card>
      <Notice icon="bank-outline" title={t('credit.freeTitle')} message={t('credit.freeMessage')}>
        <Button
          label={t('credit.freeLink')}
          variant="text"
          isCompact
          onPress={() => navigation.navigate('LegalPage', { page: 'freeRoute' })}
        />
      </Notice>
    </StepLayout>
  );
}
