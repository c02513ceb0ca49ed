import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { hasUserInput } from '../../domain/draft';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import type { ScreenProps } from '../../navigation/types';
import { useDraftStore } from '../../stores/drafts';
import { showSnackbar } from '../../stores/snackbar';
import { Wizard } from './Wizard';

export function NewRequestScreen({ navigation, route }: ScreenProps<'NewRequest'>) {
  const { t } = useTranslation('wizard');
  const { draftId } = route.params;
  const isFocused = useIsFocused();
  const closeScreen = useCloseScreen();
  const storedDraft = useDraftStore((state) => state.findDraft(draftId));
  // The draft leaves the store before the screen has slid away.
  const [draft, setDraft] = useState(storedDraft);
  if (storedDraft && storedDraft !== draft) setDraft(storedDraft);

  // A locked draft is removed only when the server has its request.
  const isSubmitted = !storedDraft && !!draft?.isOutcomeUnknown;
  const isMissing = !draft;
  useEffect(() => {
    // Both actions apply to the top of the stack, which a link or a notification may have covered.
    if (!isFocused) return;
    if (isSubmitted) navigation.replace('RequestSubmitted', { requestId: draftId });
    if (isMissing) navigation.goBack();
  }, [isFocused, isSubmitted, isMissing, draftId, navigation]);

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

  return draft ? <Wizard key={draft.id} draft={draft} onClose={closeScreen} /> : null;
}
