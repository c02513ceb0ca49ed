import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Office } from '../../domain/api.gen';
import { showSnackbar } from '../../stores/snackbar';
import { spacing } from '../../theme';
import { Card, IconButton, SectionTitle, Text } from '../ui';

export function EnvelopeCard({ office }: { office: Office }) {
  const { t } = useTranslation('requests');

  async function copyAddress() {
    await setStringAsync(`${office.name}\n${office.postalAddress}`);
    showSnackbar(t('postal.copied'));
  }

  return (
    <Card>
      <View style={styles.header}>
        <SectionTitle title={t('postal.envelope')} style={styles.title} />
        <IconButton
          icon="content-copy"
          variant="plain"
          label={t('postal.copy')}
          onPress={copyAddress}
        />
      </View>
      <View style={styles.address}>
        <Text variant="strong">{office.name}</Text>
        <Text>{office.postalAddress}</Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The negative margins align the icon, rather than its touch target, with the card's padding.
  header: { flexDirection: 'row', alignItems: 'center', marginVertical: -10, marginRight: -10 },
  title: { flex: 1 },
  address: { gap: spacing.xs },
});
