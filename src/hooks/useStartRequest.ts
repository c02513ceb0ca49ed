import { useNavigation } from '@react-navigation/native';

import type { Parcel } from '../domain/api.gen';
import { useDraftStore } from '../stores/drafts';

/** Opens the wizard on the parcel's draft, which is created when there is none. */
export function useStartRequest() {
  const navigation = useNavigation();
  const openDraft = useDraftStore((state) => state.openDraft);
  return (parcel: Parcel) => navigation.navigate('NewRequest', { draftId: openDraft(parcel) });
}
