import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useColors } from '../../config/theme';

const WIDTH = 360;
const HEIGHT = 84;

const FAR_BUILDINGS =
  'M0 84V50h22V36h30v48Z M84 84V30h28v54Z M160 84V38h40v46Z M236 84V22h26v62Z M318 84V44h24V32h18v52Z';
const NEAR_BUILDINGS =
  'M16 84V56h20l18-16 18 16h20v28Z M122 84V18h44v66Z M170 84V52h22v32Z M214 84V46l34-12v50Z M254 84V40h56v44Z';
const TREES = 'M106 84v-8a8 8 0 1 1 2 0v8Z M202 84v-7a7 7 0 1 1 2 0v7Z M327 84v-8a9 9 0 1 1 2 0v8Z';
const WINDOWS =
  'M24 64h7v8h-7Z M36 64h7v8h-7Z M77 64h7v8h-7Z M49 84V70a5 5 0 0 1 10 0v14Z ' +
  'M131 27h9v8h-9Z M131 41h9v8h-9Z M148 41h9v8h-9Z M148 55h9v8h-9Z M131 69h9v8h-9Z M148 69h9v8h-9Z ' +
  'M221 53h20v4h-20Z M221 63h20v4h-20Z M221 73h20v4h-20Z M262 49h40v5h-40Z M262 60h24v5h-24Z M262 71h40v5h-40Z';
const LIT_WINDOWS = 'M65 64h7v8h-7Z M148 27h9v8h-9Z M131 55h9v8h-9Z M290 60h12v5h-12Z';

/** A school, apartments and offices, drawn for a navy surface. */
export function Skyline(): React.JSX.Element {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Circle cx={300} cy={18} r={11} fill={colors.gold} />
        <Path d={FAR_BUILDINGS} fill={colors.overlayOnPrimary} />
        <Path d={NEAR_BUILDINGS} fill={colors.trackOnPrimary} />
        <Path d={TREES} fill={colors.trackOnPrimary} />
        <Path d={WINDOWS} fill={colors.trackOnPrimary} />
        <Path d={LIT_WINDOWS} fill={colors.gold} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', aspectRatio: WIDTH / HEIGHT },
});
