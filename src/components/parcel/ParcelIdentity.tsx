import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Parcel } from '../../domain/api.gen';
import { formatParcelTitle } from '../../domain/parcelId';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useNearestAddress } from '../../services/parcelData';
import { maxFontScales, spacing } from '../../theme';
import { IconButton, Text } from '../ui';

/** The identity does not scroll, so a longer commune name takes a smaller font. */
const MAX_LARGE_NAME_LENGTH = 18;

type Props = { parcel: Parcel; isExpanded: boolean; onToggle: () => void; onClose: () => void };

export function ParcelIdentity({ parcel, isExpanded, onToggle, onClose }: Props) {
  const { t } = useTranslation('parcel');
  const addressQuery = useNearestAddress(parcel.id);
  const address = addressQuery.data?.nearestAddress;
  useAnnouncement(formatParcelTitle(parcel.id, parcel.communeName));

  function describeAddress(): string {
    if (address) return t(/^\d/.test(address) ? 'address.nearNumber' : 'address.near', { address });
    if (addressQuery.data) return t('address.none');
    return addressQuery.isError ? t('address.unavailable') : t('address.loading');
  }

  return (
    <View testID="parcel-identity" style={styles.identity}>
      <Text
        variant="overline"
        color="secondary"
        maxFontSizeMultiplier={maxFontScales.fixed}
        selectable
      >
        {parcel.departmentName} · {parcel.id}
      </Text>
      <View style={styles.row}>
        <View style={styles.texts}>
          <Text
            variant={parcel.communeName.length > MAX_LARGE_NAME_LENGTH ? 'heading' : 'title'}
            role="heading"
            maxFontSizeMultiplier={maxFontScales.fixed}
          >
            {parcel.communeName}
          </Text>
          {/* One line in every state: the content below stays in place when the address arrives. */}
          <Text
            variant="caption"
            color="secondary"
            numberOfLines={isExpanded ? undefined : 1}
            maxFontSizeMultiplier={maxFontScales.fixed}
          >
            {describeAddress()}
          </Text>
        </View>
        <IconButton
          icon={isExpanded ? 'chevron-down' : 'chevron-up'}
          label={t(isExpanded ? 'collapse' : 'expand')}
          onPress={onToggle}
        />
        <IconButton icon="close" label={t('close')} onPress={onClose} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  identity: { gap: 2, paddingHorizontal: spacing.lg, paddingBottom: 10 },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  texts: { flex: 1 },
});
