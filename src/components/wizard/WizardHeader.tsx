import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { getStepNumber, STEPS, type Step } from '../../domain/draft';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { durations, maxFontScales, palettes, radius, spacing } from '../../theme';
import { Header, IconButton, Text } from '../ui';

type Props = {
  step: Step;
  /** Without it, the back button is hidden. */
  onBack?: () => void;
  onClose: () => void;
};

export function WizardHeader({ step, onBack, onClose }: Props) {
  const { t } = useTranslation(['wizard', 'common']);
  const stepNumber = getStepNumber(step);
  const progress = t('progress', { stepNumber, stepCount: STEPS.length, name: t(`steps.${step}`) });
  useAnnouncement(progress);

  return (
    <Header
      title={t('title')}
      left={onBack && <IconButton icon="arrow-left" label={t('previousStep')} onPress={onBack} />}
      right={<IconButton icon="close" label={t('common:close')} onPress={onClose} />}
    >
      <View style={styles.progress}>
        <View aria-hidden style={styles.segments}>
          {STEPS.map((segment, index) => (
            <View key={segment} style={styles.track}>
              {index < stepNumber && (
                <Animated.View entering={FadeIn.duration(durations.medium)} style={styles.fill} />
              )}
            </View>
          ))}
        </View>
        <Text variant="small" color="secondary" maxFontSizeMultiplier={maxFontScales.fixed}>
          {progress}
        </Text>
      </View>
    </Header>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.sm },
  segments: { flexDirection: 'row', gap: spacing.xs },
  track: { flex: 1, height: 4, borderRadius: radius.pill, backgroundColor: palettes.dark.track },
  fill: { flex: 1, borderRadius: radius.pill, backgroundColor: palettes.dark.accent },
});
