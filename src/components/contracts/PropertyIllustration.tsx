import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useColors } from '../../config/theme';
import type { Section } from '../../types/api';

const HEIGHT = 132;
const SKYLINE_PATH = 'M0 132V92h26V74h34v26h18V58h38v74zM284 132V66h34v22h20V50h34v46h28v36z';

type WindowGridProps = { columns: number[]; rows: number[]; width: number; height: number };

/** `columns` and `rows` are the x and y coordinates of the windows. */
function WindowGrid({ columns, rows, ...size }: WindowGridProps): React.JSX.Element {
  const colors = useColors();
  const positions = rows.flatMap(y => columns.map(x => ({ x, y })));
  return (
    <G>
      {positions.map((position, index) => (
        <Rect
          key={index}
          {...position}
          {...size}
          rx={1.5}
          fill={index % 7 === 2 ? colors.gold : colors.primary}
        />
      ))}
    </G>
  );
}

function ApartmentBuilding(): React.JSX.Element {
  const colors = useColors();
  return (
    <G>
      <Path d="M226 132V62h44l10 12v58z" fill={colors.mutedOnPrimary} />
      <WindowGrid columns={[238, 258]} rows={[76, 94, 112]} width={11} height={11} />
      <Path d="M122 40l14-18h64v-8h10v8h12l14 18z" fill={colors.mutedOnPrimary} />
      <Rect x={128} y={40} width={102} height={92} fill={colors.onPrimary} />
      <WindowGrid columns={[139, 162, 185, 208]} rows={[48, 68, 88]} width={11} height={13} />
      <Path d="M157 58h44v5h-44zM157 78h44v5h-44zM157 98h44v5h-44z" fill={colors.mutedOnPrimary} />
      <WindowGrid columns={[139, 208]} rows={[109]} width={11} height={13} />
      <Path d="M170 132v-14a9 9 0 0 1 18 0v14z" fill={colors.gold} />
    </G>
  );
}

function OfficeBuilding(): React.JSX.Element {
  const colors = useColors();
  return (
    <G>
      <Rect x={122} y={66} width={72} height={66} fill={colors.mutedOnPrimary} />
      <WindowGrid columns={[130, 158]} rows={[76, 93, 110]} width={25} height={9} />
      <Path d="M190 132V26l88-12v118z" fill={colors.onPrimary} />
      <WindowGrid columns={[199, 217, 235, 253]} rows={[36, 53, 70, 87]} width={16} height={11} />
      <Rect x={212} y={107} width={44} height={4} fill={colors.primary} />
      <Path d="M222 114h11v18h-11zM235 114h11v18h-11z" fill={colors.gold} />
    </G>
  );
}

function Tree({ x, crownRadius }: { x: number; crownRadius: number }): React.JSX.Element {
  const colors = useColors();
  return (
    <G>
      <Circle cx={x} cy={HEIGHT - 10 - crownRadius} r={crownRadius} fill={colors.accent} />
      <Rect x={x - 1} y={HEIGHT - 20} width={2} height={20} fill={colors.mutedOnPrimary} />
    </G>
  );
}

type PropertyIllustrationProps = { section: Section };

/** Decorative: it shows the kind of building, not the property itself. */
export function PropertyIllustration({ section }: PropertyIllustrationProps): React.JSX.Element {
  const colors = useColors();
  return (
    <View aria-hidden style={{ backgroundColor: colors.primary }}>
      <Svg
        width="100%"
        height={HEIGHT}
        viewBox={`0 0 400 ${HEIGHT}`}
        preserveAspectRatio="xMidYMax slice"
      >
        <Circle cx={312} cy={30} r={12} fill={colors.gold} />
        <Circle cx={312} cy={30} r={64} fill={colors.overlayOnPrimary} />
        <Path d={SKYLINE_PATH} fill={colors.overlayOnPrimary} />
        {section === 'office' ? <OfficeBuilding /> : <ApartmentBuilding />}
        <Tree x={78} crownRadius={10} />
        <Tree x={104} crownRadius={15} />
        <Tree x={302} crownRadius={13} />
        <Rect y={HEIGHT - 3} width={400} height={3} fill={colors.primary} />
      </Svg>
    </View>
  );
}
