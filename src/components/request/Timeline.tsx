import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { LayoutAnimationConfig, ZoomIn } from 'react-native-reanimated';

import type { Request } from '../../domain/api.gen';
import { buildTimeline, type TimelineStep } from '../../domain/requestTimeline';
import { useFormat } from '../../hooks/useFormat';
import { colors, durations, palettes, spacing } from '../../theme';
import { Icon, Text, type IconName } from '../ui';

const MARKERS: Record<TimelineStep['state'], { icon: IconName; color: string }> = {
  done: { icon: 'check-circle', color: colors.green },
  failed: { icon: 'close-circle', color: colors.red },
  skipped: { icon: 'help-circle-outline', color: palettes.light.muted },
  current: { icon: 'record-circle-outline', color: colors.primary },
  upcoming: { icon: 'circle-outline', color: palettes.light.strongBorder },
};

function TimelineRow({ step, isLast }: { step: TimelineStep; isLast: boolean }) {
  const { t } = useTranslation('requests');
  const { formatDateTime } = useFormat();
  const { icon, color } = MARKERS[step.state];
  const title = t(`timeline.${step.name}.title`);
  const detail = 'at' in step ? formatDateTime(step.at) : t(`timeline.${step.name}.hint`);

  return (
    <View
      accessible
      role="listitem"
      aria-label={`${title}, ${t(`timeline.states.${step.state}`)}, ${detail}`}
      style={styles.row}
    >
      <View style={styles.rail}>
        <Animated.View key={step.state} entering={ZoomIn.duration(durations.medium)}>
          <Icon name={icon} size={24} color={color} />
        </Animated.View>
        {!isLast && <View style={[styles.connector, step.state === 'done' && styles.passed]} />}
      </View>
      <View style={[styles.texts, !isLast && styles.spaced]}>
        <Text variant="strong" color={step.state === 'upcoming' ? 'muted' : 'text'}>
          {title}
        </Text>
        <Text variant="caption" color="secondary">
          {detail}
        </Text>
      </View>
    </View>
  );
}

export function Timeline({ request }: { request: Request }) {
  const { t } = useTranslation('requests');
  const steps = buildTimeline(request);
  return (
    // A marker animates when its state changes, not when the screen opens.
    <LayoutAnimationConfig skipEntering>
      <View role="list" aria-label={t('timeline.title')}>
        {steps.map((step, index) => (
          <TimelineRow key={step.name} step={step} isLast={index === steps.length - 1} />
        ))}
      </View>
    </LayoutAnimationConfig>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 10 },
  rail: { alignItems: 'center' },
  connector: { flex: 1, width: 2, borderRadius: 1, backgroundColor: palettes.light.track },
  passed: { backgroundColor: colors.green },
  texts: { flex: 1, gap: 1, paddingTop: 1 },
  spaced: { paddingBottom: spacing.md },
});
