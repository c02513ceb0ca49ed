import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Commune } from '../../domain/api.gen';
import { MAX_SEARCH_LENGTH } from '../../services/search';
import { colors, radius, shadows, spacing } from '../../theme';
import { Button, ErrorNotice, FormTextField, ListRow, Notice, RowsCard } from '../ui';
import type { ReferenceFormState } from './useReferenceForm';

const MAX_CODE_LENGTH = 20;

export function ReferenceForm({ form }: { form: ReferenceFormState }) {
  const { t } = useTranslation('search');
  const { control, commune, suggestions, setFocus } = form;
  const describeCommune = ({ departmentName, inseeCode }: Commune) =>
    t('reference.communeDetails', { departmentName, inseeCode });
  const communeHint = t(
    suggestions.hasNoMatch ? 'reference.unknownCommune' : 'reference.communeHint',
  );

  return (
    <View style={styles.panel}>
      <FormTextField
        control={control}
        name="commune"
        label={t('reference.commune')}
        hint={commune ? describeCommune(commune) : communeHint}
        onChangeText={form.clearCommune}
        maxLength={MAX_SEARCH_LENGTH}
        autoFocus={!commune}
        autoCapitalize="words"
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('section')}
      />
      {!form.hasCommuneError && !form.failure && <ErrorNotice error={suggestions.error} />}
      {suggestions.communes.length > 0 && (
        <RowsCard>
          {suggestions.communes.map((suggestion) => (
            <ListRow
              key={suggestion.inseeCode}
              title={suggestion.name}
              subtitle={describeCommune(suggestion)}
              onPress={() => {
                form.chooseCommune(suggestion);
                setFocus('section');
              }}
              style={styles.suggestion}
            />
          ))}
        </RowsCard>
      )}
      <View style={styles.row}>
        <FormTextField
          control={control}
          name="section"
          label={t('reference.section')}
          hint={t('reference.sectionHint')}
          maxLength={MAX_CODE_LENGTH}
          autoCapitalize="characters"
          autoCorrect={false}
          autoComplete="off"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('number')}
          style={styles.column}
        />
        <FormTextField
          control={control}
          name="number"
          label={t('reference.number')}
          hint={t('reference.numberHint')}
          maxLength={MAX_CODE_LENGTH}
          inputMode="numeric"
          autoComplete="off"
          enterKeyHint="search"
          onSubmitEditing={() => void form.submitForm()}
          style={styles.column}
        />
      </View>
      {form.failure && <Notice tone="danger" message={form.failure} />}
      <Button
        label={t('reference.submit')}
        icon="magnify"
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.md,
    padding: spacing.lg,
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
    backgroundColor: colors.white,
    boxShadow: shadows.floating,
  },
  suggestion: { paddingVertical: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.md },
  column: { flex: 1 },
});
