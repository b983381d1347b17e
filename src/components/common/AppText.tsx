import { Text, type TextProps } from 'react-native';
import { typography, useColors, type ColorName, type TextVariant } from '../../config/theme';
import { useAnnouncement } from '../../hooks/common/useAnnouncement';

export type AppTextProps = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
};

/** On a phone, React Native's Text announces nothing for `role="alert"` or `aria-live`. */
function LiveText(props: TextProps): React.JSX.Element {
  const text = typeof props.children === 'string' ? props.children : undefined;
  useAnnouncement(text);
  return <Text {...props} />;
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: AppTextProps): React.JSX.Element {
  const colors = useColors();
  const isLive = textProps.role === 'alert' || textProps['aria-live'] === 'polite';
  const TextComponent = isLive ? LiveText : Text;
  return (
    <TextComponent
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
