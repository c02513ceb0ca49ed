import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useAdapters } from '../../adapters';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useDescribeError } from '../../hooks/useDescribeError';
import { useIsOnline } from '../../hooks/useIsOnline';
import { isClientError } from '../../services/errors';
import type { ParcelTiles } from '../../services/parcelTiles';
import { clearSelection } from '../../stores/mapSelection';
import { radius, shadows, spacing } from '../../theme';
import { Button, Notice, type IconName } from '../ui';
import type { UserLocation } from './useLocateUser';
import type { ParcelLookup } from './useParcelLookup';

function FloatingNotice(props: { icon: IconName; message: string; children?: ReactNode }) {
  const { icon, message, children } = props;
  useAnnouncement(message);
  // With large text, a notice can be taller than the space between the map's controls.
  return (
    <ScrollView alwaysBounceVertical={false} style={styles.notice}>
      <Notice tone="warning" icon={icon} message={message}>
        {children ? <View style={styles.actions}>{children}</View> : null}
      </Notice>
    </ScrollView>
  );
}

function Action(props: Pick<ComponentProps<typeof Button>, 'label' | 'onPress'>) {
  return <Button variant="text" isCompact {...props} />;
}

type Props = { tiles: ParcelTiles; lookup: ParcelLookup; location: UserLocation };

/** The most pressing problem, with its remedy. */
export function MapNotice({ tiles, lookup, location }: Props) {
  const { t } = useTranslation(['map', 'common']);
  const { openSettings } = useAdapters();
  const describeError = useDescribeError();
  const isOnline = useIsOnline();

  if (lookup.error || lookup.isEmpty) {
    const isRefused = isClientError(lookup.error);
    const message = lookup.error ? describeError(lookup.error) : t('notice.noParcelNearby');
    return (
      <FloatingNotice icon="map-marker-question-outline" message={message}>
        {lookup.error && !isRefused && (
          <Action label={t('common:retry')} onPress={lookup.refetch} />
        )}
        <Action label={t('common:close')} onPress={clearSelection} />
      </FloatingNotice>
    );
  }
  if (location.failure) {
    return (
      <FloatingNotice icon="crosshairs-off" message={t(`notice.location.${location.failure}`)}>
        {location.failure === 'denied' && (
          <Action label={t('openSettings')} onPress={openSettings} />
        )}
        <Action label={t('common:close')} onPress={location.dismissFailure} />
      </FloatingNotice>
    );
  }
  if (!isOnline) {
    const message = t(tiles.hasFailed ? 'notice.offlineUnsaved' : 'notice.offline');
    return <FloatingNotice icon="cloud-off-outline" message={message} />;
  }
  if (tiles.hasFailed) {
    return (
      <FloatingNotice icon="alert-outline" message={t('notice.tilesFailed')}>
        <Action label={t('common:retry')} onPress={tiles.refetchMissing} />
      </FloatingNotice>
    );
  }
  return null;
}

const styles = StyleSheet.create({
  notice: { flexGrow: 0, borderRadius: radius.control, boxShadow: shadows.floating },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xl },
});
