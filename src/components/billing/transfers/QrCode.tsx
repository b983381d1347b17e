import { useMemo, type Ref } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { encode } from 'uqr';
import { useColors } from '../../../config/theme';

type QrCodeProps = { text: string; size: number; ref: Ref<Svg> };

/** EPC069-12 requires error level M. The border is the quiet zone, in modules. */
function drawModules(text: string): { moduleCount: number; path: string } {
  const { data: rows, size } = encode(text, { ecc: 'M', border: 4 });
  const squares = rows.flatMap((row, y) =>
    row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')),
  );
  return { moduleCount: size, path: squares.join('') };
}

/** It is black on white in both themes, because not every scanner reads an inverted code. */
export function QrCode({ text, size, ref }: QrCodeProps): React.JSX.Element {
  const colors = useColors();
  const { moduleCount, path } = useMemo(() => drawModules(text), [text]);
  return (
    <Svg ref={ref} width={size} height={size} viewBox={`0 0 ${moduleCount} ${moduleCount}`}>
      <Rect width={moduleCount} height={moduleCount} fill={colors.qrBackground} />
      <Path d={path} fill={colors.qrModule} />
    </Svg>
  );
}
