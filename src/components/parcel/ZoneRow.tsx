import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Buildability, Zone } from '../../domain/api.gen';
import { radius, spacing, usePalette } from '../../theme';
import { Text, type TextColor } from '../ui';

const BUILDABILITY_COLORS: Record<Buildability, TextColor> = {
  buildable: 'success',
  conditional: 'warning',
  not_buildable: 'danger',
  mixed: 'warning',
  unknown: 'text',
};

/** Below this share, a sole zone leaves a notable part of the parcel without a known zone. */
const FULL_SHARE_PERCENT = 95;

export function ZoneRow({ zone, isSplit }: { zone: Zone; isSplit: boolean }) {
  const { t } = useTranslation('zoning');
  const palette = usePalette();
  const { sharePercent } = zone;
  const hasShare = sharePercent !== undefined && (isSplit || sharePercent < FULL_SHARE_PERCENT);
  return (
    <View accessible style={styles.row}>
      <View
        style={[
          styles.badge,
          { borderColor: palette.icon, backgroundColor: palette.tones.info.chip },
        ]}
      >
        <Text variant="heading" isCentered>
          {zone.code || t('zone')}
        </Text>
      </View>
      <View style={styles.texts}>
        <Text variant="strong" color={BUILDABILITY_COLORS[zone.buildability]}>
          {t(`buildability.${zone.buildability}`)}
        </Text>
        {hasShare && <Text variant="label">{t('share', { sharePercent })}</Text>}
        {zone.label !== '' && (
          <Text variant="caption" accessibilityLanguage="fr">
            {zone.label}
          </Text>
        )}
        <Text variant="caption" color="secondary">
          {t(`categories.${zone.category}`)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  badge: {
    minWidth: 58,
    maxWidth: '40%',
    marginTop: 2,
    padding: spacing.sm,
    borderRadius: radius.sm,
    borderWidth: 1,
  },
  texts: { flex: 1 },
});
