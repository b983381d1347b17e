import { Text, type TextProps } from 'react-native';
import { typography, useColors, type ColorName, type TextVariant } from '../../config/theme';

export type AppTextProps = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
};

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: AppTextProps): React.JSX.Element {
  const colors = useColors();
  return (
    <Text
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
