import { View } from 'react-native';
import { createThemedStyles, radius } from '../../config/theme';
import { getInitials } from '../../utils/text';
import { AppText } from './AppText';

type AvatarProps = {
  name: string;
  size?: 'small' | 'large';
};

export function Avatar({ name, size = 'small' }: AvatarProps): React.JSX.Element {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.avatar, styles[size]]}>
      <AppText
        variant={size === 'small' ? 'captionStrong' : 'title'}
        color="info"
        allowFontScaling={false}
      >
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
  large: { width: 72, height: 72 },
}));
