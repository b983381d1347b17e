import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { fonts, radius, spacing, useColors, type Tone } from '../../config/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

type BannerProps = {
  icon: LucideIcon;
  tone: Tone;
  title?: string;
  message: string;
};

export function Banner({ icon, tone, title, message }: BannerProps): React.JSX.Element {
  const colors = useColors();
  return (
    <View
      accessible
      role="alert"
      style={[styles.banner, { backgroundColor: colors[`${tone}Background`] }]}
    >
      <Icon icon={icon} color={tone} size={18} />
      <View style={styles.text}>
        {title !== undefined && (
          <AppText variant="caption" color={tone} style={styles.title}>
            {title}
          </AppText>
        )}
        <AppText variant="captionMedium" color={tone}>
          {message}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.control,
  },
  text: { flex: 1 },
  title: { fontFamily: fonts.bold },
});
