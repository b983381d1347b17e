import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../config/theme';
import { AppText } from './AppText';
import { HeaderBar } from './HeaderBar';
import { IconButton } from './IconButton';

// The header does not scroll, so its text grows less than the content's.
const MAX_TEXT_SCALE = 1.4;

type ScreenHeaderProps = PropsWithChildren<{
  title: string;
  subtitle?: string;
  /** A root screen has a large title and no Back button. */
  isRoot?: boolean;
  action?: ReactNode;
}>;

export function ScreenHeader({
  title,
  subtitle,
  isRoot = false,
  action,
  children,
}: ScreenHeaderProps): React.JSX.Element {
  return (
    <HeaderBar>
      <View style={styles.row}>
        {!isRoot && <BackButton />}
        <View style={styles.titles}>
          <AppText
            role="heading"
            variant={isRoot ? 'title' : 'heading'}
            color={isRoot ? 'link' : 'text'}
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_TEXT_SCALE}
          >
            {title}
          </AppText>
          {subtitle ? (
            <AppText
              variant="caption"
              color="mutedText"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_TEXT_SCALE}
            >
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {action}
      </View>
      {children}
    </HeaderBar>
  );
}

function BackButton(): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return <IconButton icon={ArrowLeft} label={t('common.back')} onPress={navigation.goBack} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    marginHorizontal: -spacing.xs,
    gap: spacing.xs,
  },
  titles: { flex: 1, paddingHorizontal: spacing.xs },
});
