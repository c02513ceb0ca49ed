import { StyleSheet, View } from 'react-native';

import { radius, usePalette, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';

type Props = { icon: IconName; tone?: Tone; size?: number; isRound?: boolean };

export function IconTile({ icon, tone = 'info', size = 40, isRound = false }: Props) {
  const palette = usePalette();
  const { text, background, chip } = palette.tones[tone];
  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: isRound ? radius.pill : radius.md,
          backgroundColor: isRound ? chip : background,
        },
      ]}
    >
      <Icon
        name={icon}
        size={Math.round(size * 0.54)}
        color={tone === 'info' ? palette.icon : text}
      />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
