import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { radius, useColors } from '../../config/theme';
import type { Tone } from '../../types/theme';
import { Icon } from './Icon';

const ICON_SIZES = { small: 16, medium: 22, large: 34 };

type IconTileProps = {
  icon: LucideIcon;
  tone: Tone;
  size?: keyof typeof ICON_SIZES;
};

export function IconTile({ icon, tone, size = 'medium' }: IconTileProps): React.JSX.Element {
  const colors = useColors();
  return (
    <View style={[styles.tile, styles[size], { backgroundColor: colors[`${tone}Background`] }]}>
      <Icon icon={icon} color={tone} size={ICON_SIZES[size]} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  small: { width: 28, height: 28, borderRadius: radius.full },
  medium: { width: 44, height: 44, borderRadius: radius.control },
  large: { width: 72, height: 72, borderRadius: radius.full },
});
