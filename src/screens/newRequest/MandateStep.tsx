import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Text } from '../../components/ui';
import { MandateCard } from '../../components/wizard/MandateCard';
import { SignaturePad } from '../../components/wizard/SignaturePad';
import { StepLayout } from '../../components/wizard/StepLayout';
import { buildInitialsSignature } from '../../domain/initialsSignature';
import { addStroke, isSignatureComplete, type Stroke } from '../../domain/signature';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAccount } from '../../services/account';
import { useDraftStore } from '../../stores/drafts';
import { spacing } from '../../theme';
import type { StepProps } from './stepProps';

export function MandateStep({ draft, refusal, onChange, onContinue }: StepProps) {
  const { t } = useTranslation('wizard');
  const findDraft = useDraftStore((state) => state.findDraft);
  const fullName = useAccount().data?.fullName ?? '';
  const [isDrawing, setIsDrawing] = useState(false);
  const [hasTriedToContinue, setHasTriedToContinue] = useState(false);
  const isEmpty = draft.signature.length === 0;
  const isComplete = isSignatureComplete(draft.signature);
  const error =
    hasTriedToContinue && !isComplete
      ? t(isEmpty ? 'mandate.required' : 'mandate.tooShort')
      : refusal?.message;
  useAnnouncement(isComplete ? t('mandate.signedPad') : undefined);

  function saveStroke(stroke: Stroke) {
    setIsDrawing(false);
    // Two quick strokes can end between two renders, so `draft` may lack the first.
    onChange({ signature: addStroke(findDraft(draft.id)?.signature ?? [], stroke) });
  }

  return (
    <StepLayout
      title={t('mandate.title')}
      error={error}
      scrollEnabled={!isDrawing}
      footer={
        <Button
          label={t('mandate.continue')}
          onPress={isComplete ? onContinue : () => setHasTriedToContinue(true)}
        />
      }
    >
      <MandateCard parcel={draft.parcel} />
      <View style={styles.labelRow}>
        <Text variant="strong" style={styles.label}>
          {t('mandate.signature')}
        </Text>
        <Button
          label={t('mandate.clear')}
          icon="eraser"
          variant="text"
          isCompact
          isDisabled={isEmpty}
          onPress={() => onChange({ signature: [] })}
        />
      </View>
      <SignaturePad
        signature={draft.signature}
        hasError={error !== undefined}
        onStrokeStart={() => setIsDrawing(true)}
        onStrokeEnd={saveStroke}
      />
      <Text variant="caption" color="secondary">
        {t('mandate.consent')}
      </Text>
      {/* Drawing is out of reach with a screen reader, a switch or voice control. */}
      <Button
        label={t('mandate.useInitials')}
        icon="format-letter-case-upper"
        variant="text"
        isCompact
        isDisabled={isComplete}
        onPress={() => onChange({ signature: buildInitialsSignature(fullName) })}
      />
    </StepLayout>
  );
}

const styles = StyleSheet.create({
  labelRow: { flexDirection: 'row', alignItems: 'center', marginVertical: -spacing.sm },
  label: { flex: 1 },
});
