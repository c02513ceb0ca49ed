import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useAdapters } from '../../adapters';
import type { Reason } from '../../domain/api.gen';
import { REASONS } from '../../domain/reason';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { radius, spacing, usePalette } from '../../theme';
import { Icon, Text, Touchable, type IconName } from '../ui';

export const REASON_ICONS: Record<Reason, IconName> = {
  neighbourhood: 'home-group',
  purchase: 'key-outline',
  access: 'road-variant',
  works: 'hammer-wrench',
  inheritance: 'family-tree',
  dispute: 'gavel',
  other: 'dots-horizontal',
};

type Props = { value: Reason | undefined; onChange: (reason: Reason) => void };

export function ReasonTiles({ value, onChange }: Props) {
  const { t } = useTranslation('wizard');
  const { haptics } = useAdapters();
  const palette = usePalette();
  const { fontScale } = useWindowDimensions();
  const isNarrow = useIsNarrow();
  // A narrow screen drops the icons to keep two columns; large text takes one column.
  const hasOneColumn = isNarrow && fontScale > 1;
  const hasIcons = hasOneColumn || !isNarrow;

  return (
    <View role="radiogroup" aria-label={t('steps.reason')} style={styles.grid}>
      {REASONS.map((reason) => {
        const isSelected = reason === value;
        return (
          <View key={reason} style={[styles.cell, hasOneColumn && styles.wideCell]}>
            <Touchable
              role="radio"
              aria-checked={isSelected}
              aria-label={t(`reasons.${reason}`)}
              onPress={() => {
                haptics.playSelection();
                onChange(reason);
              }}
              style={[
                styles.tile,
                { backgroundColor: palette.card, borderColor: palette.border },
                isSelected && [
                  styles.selected,
                  { backgroundColor: palette.tones.info.background, borderColor: palette.icon },
                ],
              ]}
            >
              {hasIcons && (
                <Icon
                  name={REASON_ICONS[reason]}
                  size={22}
                  color={isSelected ? palette.icon : palette.secondary}
                />
              )}
              <Text variant="label" color={isSelected ? 'accent' : 'text'} style={styles.label}>
                {t(`reasons.${reason}`)}
              </Text>
            </Touchable>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '50%', padding: spacing.xs },
  wideCell: { width: '100%' },
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 52,
    paddingHorizontal: 11,
    paddingVertical: 5,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  // The padding shrinks as the border grows, so the label does not move.
  selected: { borderWidth: 2, paddingHorizontal: 10, paddingVertical: 4 },
  label: { flex: 1 },
});
