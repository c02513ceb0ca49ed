import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getStepNumber, STEPS, type Draft } from '../../domain/draft';
import { formatParcelTitle } from '../../domain/parcelId';
import { useDraftStore } from '../../stores/drafts';
import { ParcelRow } from '../parcel/ParcelRow';
import { Card, ConfirmDialog, IconButton } from '../ui';

export function DraftCard({ draft }: { draft: Draft }) {
  const { t } = useTranslation(['requests', 'wizard']);
  const navigation = useNavigation();
  const deleteDraft = useDraftStore((state) => state.deleteDraft);
  const [isConfirming, setIsConfirming] = useState(false);
  const parcel = formatParcelTitle(draft.parcel.id, draft.parcel.communeName);
  const progress = t('wizard:progress', {
    stepNumber: getStepNumber(draft.step),
    stepCount: STEPS.length,
    name: t(`wizard:steps.${draft.step}`),
  });

  return (
    <Card variant="dashed" isPadded={false} testID="draft-card">
      <ParcelRow
        parcel={draft.parcel}
        subtitle={draft.isOutcomeUnknown ? t('draft.unconfirmed') : progress}
        onPress={() => navigation.navigate('NewRequest', { draftId: draft.id })}
        action={
          !draft.isOutcomeUnknown && (
            <IconButton
              icon="trash-can-outline"
              variant="plain"
              label={t('draft.cancelNamed', { parcel })}
              onPress={() => setIsConfirming(true)}
            />
          )
        }
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('draft.cancelTitle')}
        message={t('draft.cancelMessage', { parcel })}
        confirmLabel={t('draft.cancel')}
        cancelLabel={t('draft.keep')}
        isDestructive
        onConfirm={() => deleteDraft(draft.id)}
        onCancel={() => setIsConfirming(false)}
      />
    </Card>
  );
}
