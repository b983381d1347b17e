import { StyleSheet, View } from 'react-native';
import { radius, useColors } from '../../config/theme';
import type { Tone } from '../../types/theme';
import { AppText } from './AppText';

type BadgeProps = {
  label: string;
  tone: Tone;
};

export function Badge({ label, tone }: BadgeProps): React.JSX.Element {
  const colors = useColors();
  return (
    <View style={[styles.badge, { backgroundColor: colors[`${tone}Background`] }]}>
      <AppText variant="badge" color={tone} numberOfLines={1}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 10, paddingVertical: 3, borderRadius: radius.full },
});
