import { useState } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Parcel } from '../../domain/api.gen';
import { formatParcelReference } from '../../domain/parcelId';
import { spacing, usePalette } from '../../theme';
import { Bold, Button, Card, Divider, Icon, Text } from '../ui';

/** The notice printed on the official form, above the signature. */
const RULES = ['canvassing', 'privacy', 'consent', 'thirdParty', 'liability'] as const;

export function MandateCard({ parcel }: { parcel: Parcel }) {
  const { t } = useTranslation('wizard');
  const palette = usePalette();
  const [areRulesVisible, setAreRulesVisible] = useState(false);
  const reference = formatParcelReference(parcel.id).replaceAll(' ', '\u00a0');

  return (
    <Card style={styles.card}>
      <Text variant="overline" color="secondary">
        {t('steps.mandate')}
      </Text>
      <Text>
        <Trans
          t={t}
          i18nKey="mandate.text"
          values={{ reference, commune: parcel.communeName }}
          components={{ bold: <Bold /> }}
        />
      </Text>
      <Button
        label={t(areRulesVisible ? 'mandate.hideRules' : 'mandate.showRules')}
        variant="text"
        isCompact
        onPress={() => setAreRulesVisible(!areRulesVisible)}
        style={styles.toggle}
      />
      {areRulesVisible && (
        <View style={styles.rules}>
          <Divider />
          {RULES.map((rule) => (
            <View key={rule} style={styles.rule}>
              <Icon name="check" size={18} color={palette.icon} />
              <Text variant="caption" color="secondary" style={styles.ruleText}>
                {t(`mandate.rules.${rule}`)}
              </Text>
            </View>
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.xs },
  toggle: { marginTop: -spacing.sm },
  rules: { gap: spacing.sm, marginTop: -spacing.sm, paddingBottom: spacing.md },
  rule: { flexDirection: 'row', gap: spacing.sm },
  ruleText: { flex: 1 },
});
