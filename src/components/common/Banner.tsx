import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { fonts, radius, spacing, useColors } from '../../config/theme';
import { useAnnouncement } from '../../hooks/common/useAnnouncement';
import type { Tone } from '../../types/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

type BannerProps = {
  icon: LucideIcon;
  tone: Tone;
  title?: string;
  message: string;
  /** True by default for an error or a warning. */
  isAnnounced?: boolean;
};

export function Banner({
  icon,
  tone,
  title,
  message,
  isAnnounced = tone === 'danger' || tone === 'warning',
}: BannerProps): React.JSX.Element {
  const colors = useColors();
  // The message under a title can hold a countdown, which would be announced every second.
  useAnnouncement(isAnnounced ? (title ?? message) : undefined);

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
