import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Correction, Step } from '../../domain/draft';
import { Button } from '../ui';

type Props = { correction: Correction; onEditStep: (step: Step) => void };

/** Leads to the step, or to the profile, where the cause of a refusal can be removed. */
export function CorrectionButton({ correction, onEditStep }: Props) {
  const { t } = useTranslation('wizard');
  const navigation = useNavigation();
  return (
    <Button
      label={t(`corrections.${correction}`)}
      onPress={() =>
        correction === 'profile' ? navigation.navigate('EditProfile') : onEditStep(correction)
      }
    />
  );
}
