import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { Button, Notice, TextField } from '../../components/ui';
import { ReasonTiles } from '../../components/wizard/ReasonTiles';
import { StepLayout } from '../../components/wizard/StepLayout';
import {
  countReasonCharacters,
  MAX_REASON_LENGTH,
  MIN_REASON_LENGTH,
  validateReasonText,
} from '../../domain/reason';
import type { StepProps } from './stepProps';

const LIMITS = { min: MIN_REASON_LENGTH, max: MAX_REASON_LENGTH };

export function ReasonStep({ draft, refusal, onChange, onContinue }: StepProps) {
  const { t } = useTranslation(['wizard', 'common']);
  const inputRef = useRef<TextInput>(null);
  const [hasTriedToContinue, setHasTriedToContinue] = useState(false);
  const { reason, reasonText } = draft;
  const violation = validateReasonText(reasonText);
  // A text is too short while it is being typed, so that error waits for a tap on Continue.
  const isViolationVisible = violation && (violation !== 'tooShort' || hasTriedToContinue);
  const isBlocked = !!refusal || violation === 'canvassing' || violation === 'tooLong';

  function confirmReason() {
    if (reason && !violation) return onContinue();
    setHasTriedToContinue(true);
    if (reason) inputRef.current?.focus();
  }

  return (
    <StepLayout
      title={t('reason.title')}
      error={hasTriedToContinue && !reason ? t('reason.required') : undefined}
      footer={
        <Button label={t('common:continue')} isDisabled={isBlocked} onPress={confirmReason} />
      }
    >
      <ReasonTiles value={reason} onChange={(selected) => onChange({ reason: selected })} />
      <TextField
        ref={inputRef}
        label={t('reason.label')}
        placeholder={t(`reason.examples.${reason ?? 'other'}`)}
        hint={t('reason.hint', LIMITS)}
        error={isViolationVisible ? t(`reason.errors.${violation}`, LIMITS) : refusal?.message}
        counter={`${countReasonCharacters(reasonText)}/${MAX_REASON_LENGTH}`}
        value={reasonText}
        onChangeText={(text) => onChange({ reasonText: text })}
        // Above the limit, so that a pasted text gets an error rather than a silent cut.
        maxLength={MAX_REASON_LENGTH * 4}
        multiline
        autoFocus={!!refusal}
        autoComplete="off"
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
      />
      <Notice message={t('reason.notice')} />
    </StepLayout>
  );
}
