import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { useMapStore } from '../../stores/map';
import { maxFontScales, MIN_TARGET_SIZE, palettes, radius, spacing } from '../../theme';
import { Icon, Text, Touchable, type IconName } from '../ui';
import { Pill } from './Pill';
import type { UserLocation } from './useLocateUser';

const ICON_SIZE = 20;

type ControlProps = {
  icon: IconName;
  label: string;
  onPress: () => void;
  isBusy?: boolean;
  isIconOnly?: boolean;
};

function Control({ icon, label, onPress, isBusy = false, isIconOnly = false }: ControlProps) {
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      onPress={onPress}
      style={[styles.control, !isIconOnly && styles.labelled]}
    >
      {isBusy ? (
        <ActivityIndicator size={ICON_SIZE} color={palettes.dark.icon} />
      ) : (
        <Icon name={icon} size={ICON_SIZE} />
      )}
      {!isIconOnly && (
        <Text variant="label" maxFontSizeMultiplier={maxFontScales.fixed} style={styles.label}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

/** Names the layer that a tap switches to. */
function BaseLayerControl({ isIconOnly }: Pick<ControlProps, 'isIconOnly'>) {
  const { t } = useTranslation('map');
  const isAerial = useMapStore((state) => state.baseLayer === 'aerial');
  const toggleBaseLayer = useMapStore((state) => state.toggleBaseLayer);
  return (
    <Control
      icon={isAerial ? 'map-outline' : 'satellite-variant'}
      label={t(isAerial ? 'streetView' : 'aerialView')}
      onPress={toggleBaseLayer}
      isIconOnly={isIconOnly}
    />
  );
}

/** The one control that remains while a sheet is open. */
export function BaseLayerButton() {
  return (
    <Pill style={styles.corner}>
      <BaseLayerControl isIconOnly />
    </Pill>
  );
}

export function MapControls({ location }: { location: UserLocation }) {
  const { t } = useTranslation('map');
  return (
    <Pill style={styles.bar}>
      <BaseLayerControl />
      <View style={styles.divider} />
      <Control
        icon="crosshairs-gps"
        label={t('locateMe')}
        onPress={() => void location.locateUser()}
        isBusy={location.isPending}
      />
    </Pill>
  );
}

const styles = StyleSheet.create({
  bar: { padding: 2, borderWidth: 1.5 },
  corner: { alignSelf: 'flex-end' },
  control: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    borderRadius: radius.pill,
  },
  labelled: { paddingHorizontal: spacing.md },
  label: { flexShrink: 1, fontSize: 13.5 },
  divider: { width: 1, height: 18, backgroundColor: palettes.dark.strongBorder },
});
