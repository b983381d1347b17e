import Svg, { Path, Rect } from 'react-native-svg';
import { useColors } from '../../config/theme';

type LogoProps = { size: number };

export function Logo({ size }: LogoProps): React.JSX.Element {
  const colors = useColors();
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48">
      <Path
        d="M22 0A22 22 0 0 0 0 22H22Z M26 0A22 22 0 0 1 48 22H26Z M0 26A22 22 0 0 0 22 48V26Z"
        fill={colors.onPrimary}
      />
      <Rect x={26} y={26} width={22} height={22} rx={4} fill={colors.gold} />
    </Svg>
  );
}
