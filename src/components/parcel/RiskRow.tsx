import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Risk } from '../../domain/api.gen';
import { radius, spacing, usePalette } from '../../theme';
import { Bold, Icon, Text, type IconName, type TextColor } from '../ui';
import { SplitLine } from './SplitLine';

export const HAZARDS = ['flood', 'clay', 'pollution'] as const;
type Hazard = (typeof HAZARDS)[number];

const HAZARD_ICONS: Record<Hazard, IconName> = {
  flood: 'waves',
  clay: 'terrain',
  pollution: 'factory',
};

const LEVEL_STYLES: Record<Risk['level'], { barCount: number; color: TextColor }> = {
  unknown: { barCount: 0, color: 'secondary' },
  none: { barCount: 0, color: 'secondary' },
  low: { barCount: 1, color: 'success' },
  medium: { barCount: 2, color: 'warning' },
  high: { barCount: 3, color: 'danger' },
};

function RiskLevel({ level }: Pick<Risk, 'level'>) {
  const { t } = useTranslation('risks');
  const palette = usePalette();
  const { barCount, color } = LEVEL_STYLES[level];
  return (
    <View style={styles.level}>
      <Text variant="label" color={color} style={styles.levelText}>
        {t(`levels.${level}`)}
      </Text>
      {level === 'unknown' ? (
        <Icon name="help-circle-outline" size={18} color={palette[color]} />
      ) : (
        [0, 1, 2].map((index) => (
          <View
            key={index}
            style={[
              styles.bar,
              { backgroundColor: index < barCount ? palette[color] : palette.track },
            ]}
          />
        ))
      )}
    </View>
  );
}

export function RiskRow({ hazard, risk }: { hazard: Hazard; risk: Risk }) {
  const { t } = useTranslation('risks');
  const palette = usePalette();
  const { basis, level, scope } = risk;
  return (
    <View accessible testID={`risk-${hazard}`} style={styles.row}>
      <Icon name={HAZARD_ICONS[hazard]} size={20} color={palette.muted} />
      <View style={styles.texts}>
        <SplitLine>
          <Text variant="strong">{t(`hazards.${hazard}`)}</Text>
          <RiskLevel level={level} />
        </SplitLine>
        <Text variant="caption" color="secondary">
          {basis !== 'provider_failure' && <Bold>{t(`scopes.${scope}`)} </Bold>}
          {basis === 'nothing_recorded' ? t(`nothingRecorded.${hazard}`) : t(`bases.${basis}`)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  texts: { flex: 1, gap: 2 },
  level: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: 3 },
  levelText: { flexShrink: 1, marginRight: spacing.xs },
  bar: { width: 13, height: 7, borderRadius: radius.pill },
});
