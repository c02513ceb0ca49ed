import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import type { Request } from '../../domain/api.gen';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { durations, spacing, type Tone } from '../../theme';
import { IconTile, Text, type IconName } from '../ui';

const APPEARANCES = {
  queued: { icon: 'email-fast-outline', tone: 'info' },
  sent: { icon: 'email-arrow-right-outline', tone: 'success' },
  delivered: { icon: 'email-check-outline', tone: 'success' },
  failed: { icon: 'email-alert-outline', tone: 'danger' },
  postal: { icon: 'email-check-outline', tone: 'success' },
  noOffice: { icon: 'email-check-outline', tone: 'success' },
} satisfies Record<string, { icon: IconName; tone: Tone }>;

function getOutcome({ status, channel, office, sentAt }: Request): keyof typeof APPEARANCES {
  if (status === 'failed') return 'failed';
  if (channel === 'post') return office ? 'postal' : 'noOffice';
  if (status !== 'submitted') return 'delivered';
  return sentAt ? 'sent' : 'queued';
}

/** Says what became of a request that was just submitted. */
export function OutcomeHeading({ request }: { request: Request }) {
  const { t } = useTranslation('wizard');
  const outcome = getOutcome(request);
  const title = t(`submitted.${outcome}.title`);
  useAnnouncement(title);
  return (
    <Animated.View
      key={outcome}
      entering={FadeIn.duration(durations.medium)}
      style={styles.heading}
    >
      <IconTile {...APPEARANCES[outcome]} size={72} isRound />
      <Text variant="title" role="heading" isCentered style={styles.title}>
        {title}
      </Text>
      <Text color="secondary" isCentered>
        {t(`submitted.${outcome}.message`)}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.sm },
  title: { marginTop: spacing.xs },
});
