import { View } from 'react-native';
import { createThemedStyles, radius } from '../../config/theme';
import { getInitials } from '../../utils/text';
import { AppText } from './AppText';

const TEXT_VARIANTS = { small: 'captionStrong', medium: 'cardTitle', large: 'title' } as const;

type AvatarProps = {
  name: string;
  size?: keyof typeof TEXT_VARIANTS;
};

export function Avatar({ name, size = 'small' }: AvatarProps): React.JSX.Element {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.avatar, styles[size]]}>
      <AppText variant={TEXT_VARIANTS[size]} color="info" allowFontScaling={false}>
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.infoBackground,
  },
  small: { width: 36, height: 36 },
  medium: { width: 44, height: 44 },
  large: { width: 72, height: 72 },
}));
