import { useEffect, useState, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { WizardHeader } from '../../components/wizard/WizardHeader';
import { hasUserInput, STEPS, type Draft, type DraftChange, type Step } from '../../domain/draft';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import type { ScreenProps } from '../../navigation/types';
import type { ApiError } from '../../services/errors';
import { useDraftStore } from '../../stores/drafts';
import { showSnackbar } from '../../stores/snackbar';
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

export function NewRequestScreen({ navigation, route }: ScreenProps<'NewRequest'>) {
  const { t } = useTranslation('wizard');
  const { draftId } = route.params;
  const storedDraft = useDraftStore((state) => state.findDraft(draftId));
  // The draft leaves the store before the screen has slid away.
  const [draft, setDraft] = useState(storedDraft);
  if (storedDraft && storedDraft !== draft) setDraft(storedDraft);

  // A locked draft is removed only when the server has its request.
  const isSubmitted = !storedDraft && !!draft?.isOutcomeUnknown;
  const isMissing = !draft;
  useEffect(() => {
    if (isSubmitted) navigation.replace('RequestSubmitted', { requestId: draftId });
    if (isMissing) navigation.goBack();
  }, [isSubmitted, isMissing, draftId, navigation]);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        const { findDraft, deleteDraft } = useDraftStore.getState();
        const closedDraft = findDraft(draftId);
        if (!closedDraft) return;
        if (!hasUserInput(closedDraft)) return deleteDraft(draftId);
        showSnackbar(t(closedDraft.isOutcomeUnknown ? 'closedWhileSending' : 'draftSaved'));
      }),
    [draftId, navigation, t],
  );

  return draft ? <Wizard key={draft.id} draft={draft} onClose={navigation.goBack} /> : null;
}

function Wizard({ draft, onClose }: { draft: Draft; onClose: () => void }) {
  const updateDraft = useDraftStore((state) => state.updateDraft);
  const [refusal, setRefusal] = useState<ApiError>();
  const isChangingStep = useDebouncedValue(draft.step, DOUBLE_TAP_INTERVAL_MS) !== draft.step;
  const stepIndex = STEPS.indexOf(draft.step);
  const previousStep = draft.isOutcomeUnknown ? undefined : STEPS[stepIndex - 1];
  const CurrentStep = STEP_COMPONENTS[draft.step];

  function changeDraft(change: DraftChange) {
    setRefusal(undefined);
    updateDraft(draft.id, change);
  }

  function openStep(step: Step | undefined, cause?: ApiError) {
    setRefusal(cause);
    if (step) updateDraft(draft.id, { step });
  }

  const openPreviousStep = () => openStep(previousStep);
  useAndroidBack(previousStep !== undefined, openPreviousStep);

  return (
    <View style={styles.fill}>
      <WizardHeader step={draft.step} onBack={previousStep && openPreviousStep} onClose={onClose} />
      <View pointerEvents={isChangingStep ? 'none' : 'auto'} style={styles.fill}>
        <CurrentStep
          draft={draft}
          refusal={refusal}
          onChange={changeDraft}
          onContinue={() => openStep(STEPS[stepIndex + 1])}
          onOpenStep={openStep}
          onClose={onClose}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
