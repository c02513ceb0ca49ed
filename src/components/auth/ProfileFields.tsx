import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../theme';
import { FormTextField, Notice } from '../ui';
import type { ProfileForm } from './useProfileForm';

/** Above this text scale, the postcode's label does not fit beside the city. */
const MAX_FONT_SCALE_FOR_ROW = 1.2;

export function ProfileFields({ form }: { form: ProfileForm }) {
  const { t } = useTranslation('auth');
  const { control, setFocus, errorMessage, saveProfile } = form;
  const isRow = useWindowDimensions().fontScale <= MAX_FONT_SCALE_FOR_ROW;
  const sharedProps = {
    control,
    autoCorrect: false,
    autoCapitalize: 'words',
    returnKeyType: 'next',
    submitBehavior: 'submit',
  } as const;

  return (
    <View style={styles.fields}>
      <FormTextField
        {...sharedProps}
        name="fullName"
        label={t('profile.fullName')}
        autoComplete="name"
        onSubmitEditing={() => setFocus('address')}
      />
      <FormTextField
        {...sharedProps}
        name="address"
        label={t('profile.address')}
        autoComplete="street-address"
        onSubmitEditing={() => setFocus('postcode')}
      />
      <View style={isRow ? styles.row : styles.fields}>
        <FormTextField
          {...sharedProps}
          name="postcode"
          label={t('profile.postcode')}
          autoComplete="postal-code"
          inputMode="numeric"
          onSubmitEditing={() => setFocus('city')}
          style={isRow && styles.postcode}
        />
        <FormTextField
          {...sharedProps}
          name="city"
          label={t('profile.city')}
          autoComplete="postal-address-locality"
          textContentType="addressCity"
          returnKeyType="done"
          submitBehavior="blurAndSubmit"
          onSubmitEditing={saveProfile}
          style={isRow && styles.city}
        />
      </View>
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg },
  row: { flexDirection: 'row', gap: spacing.md },
  postcode: { flex: 2 },
  city: { flex: 3 },
});
