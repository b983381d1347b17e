import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { useLegalLinks } from '../../hooks/users/useLegalLinks';
import { AppText, Touchable } from '../common';

/** The links are controls of their own, because nested text would be too small to press. */
export function LegalNotice(): React.JSX.Element | null {
  const { t } = useTranslation();
  const legalLinks = useLegalLinks();

  if (legalLinks.length === 0) {
    return null;
  }
  return (
    <View>
      <AppText variant="caption" color="mutedText" align="center">
        {t('legal.notice')}
      </AppText>
      <View style={styles.links}>
        {legalLinks.map(({ title, onPress }, index) => (
          <Fragment key={title}>
            {index > 0 && (
              <AppText variant="caption" color="mutedText">
                {t('legal.and')}
              </AppText>
            )}
            <Touchable role="link" onPress={onPress} style={styles.link}>
              <AppText variant="captionMedium" color="link" style={styles.label}>
                {title}
              </AppText>
            </Touchable>
          </Fragment>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    alignItems: 'center',
    columnGap: spacing.xs,
    marginTop: -spacing.sm,
  },
  link: { justifyContent: 'center' },
  label: { textDecorationLine: 'underline' },
});
