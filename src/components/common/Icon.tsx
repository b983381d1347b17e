import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { useColors, type ColorName } from '../../config/theme';

type IconProps = {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
};

/** Decorative: the surrounding control or text carries the label. */
export function Icon({ icon: Glyph, color = 'text', size = 20 }: IconProps): React.JSX.Element {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} />
    </View>
  );
}
