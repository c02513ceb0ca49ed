import { useState, type ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';

import { WizardHeader } from '../../components/wizard/WizardHeader';
import { STEPS, type Draft, type DraftChange, type Step } from '../../domain/draft';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import type { ApiError } from '../../services/errors';
import { useDraftStore } from '../../stores/drafts';
import { CreditStep } from './CreditStep';
import { MandateStep } from './MandateStep';
import { ParcelStep } from './ParcelStep';
import { PreviewStep } from './PreviewStep';
import { ReasonStep } from './ReasonStep';
import type { StepProps } from './stepProps';
import { SubmitStep } from './SubmitStep';

const STEP_COMPONENTS: Record<Step, ComponentType<StepProps>> = {
  parcel: ParcelStep,
  reason: ReasonStep,
  credit: CreditStep,
  mandate: MandateStep,
  preview: PreviewStep,
  submit: SubmitStep,
};

/** Every step has its button at the same position, so a double tap on step 5 would submit. */
const DOUBLE_TAP_INTERVAL_MS = 300;

export function Wizard({ draft, onClose }: { draft: Draft; onClose: () => void }) {
  const updateDraft = useDraftStore((state) => state.updateDraft);
  const [refusal, setRefusal] = useState<ApiError>();
  const [returnStep, setReturnStep] = useState<Step>();
  const isChangingStep = useDebouncedValue(draft.step, DOUBLE_TAP_INTERVAL_MS) !== draft.step;
  const stepIndex = STEPS.indexOf(draft.step);
  const previousStep = draft.isOutcomeUnknown ? undefined : STEPS[stepIndex - 1];
  const CurrentStep = STEP_COMPONENTS[draft.step];

  function changeDraft(change: DraftChange) {
    setRefusal(undefined);
    updateDraft(draft.id, change);
  }

  function openStep(step: Step | undefined) {
    setReturnStep(undefined);
    if (step) changeDraft({ step });
  }

  function editStep(step: Step, cause?: ApiError) {
    setReturnStep(draft.step);
    setRefusal(cause);
    updateDraft(draft.id, { step });
  }

  const openPreviousStep = () => openStep(previousStep);
  useAndroidBack(previousStep !== undefined, openPreviousStep);

  return (
    <View style={styles.fill}>
      <WizardHeader step={draft.step} onBack={previousStep && openPreviousStep} onClose={onClose} />
      {/* Otherwise `pointerEvents` toggles view flattening, and the reparented field loses focus. */}
      <View
        collapsable={false}
        testID="wizard-step"
        pointerEvents={isChangingStep ? 'none' : 'auto'}
        style={styles.fill}
      >
        <CurrentStep
          draft={draft}
          refusal={refusal}
          onChange={changeDraft}
          onContinue={() => openStep(returnStep ?? STEPS[stepIndex + 1])}
          onEditStep={editStep}
          onClose={onClose}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
