import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { fonts, type ColorName } from '../../config/theme';
import { useOpenLink } from '../../hooks/common/useOpenLink';
import { splitLinks } from '../../utils/textLinks';
import { AppText, type AppTextProps } from './AppText';

type LinkedTextProps = Omit<AppTextProps, 'children'> & {
  text: string;
  linkColor?: ColorName;
  /** A link receives the whole touch, so a long press on it does not reach an enclosing control. */
  onLinkLongPress?: () => void;
};

/** Plain text whose web addresses, email addresses and phone numbers can be tapped. */
export function LinkedText({
  text,
  linkColor = 'link',
  onLinkLongPress,
  ...textProps
}: LinkedTextProps): React.JSX.Element {
  return (
    <AppText {...textProps}>
      {splitLinks(text).map((segment, index) =>
        segment.url ? (
          <TextLink
            key={index}
            text={segment.text}
            url={segment.url}
            variant={textProps.variant}
            color={linkColor}
            onLongPress={onLinkLongPress}
          />
        ) : (
          segment.text
        ),
      )}
    </AppText>
  );
}

type TextLinkProps = AppTextProps & { text: string; url: string };

function TextLink({ text, url, ...textProps }: TextLinkProps): React.JSX.Element {
  const { t } = useTranslation();
  const openLink = useOpenLink(t('bodyText.linkFailed'));
  return (
    <AppText role="link" onPress={() => openLink(url)} style={styles.link} {...textProps}>
      {/* Non-breaking spaces keep a phone number on one line. */}
      {text.replace(/ /g, '\u00a0')}
    </AppText>
  );
}

const styles = StyleSheet.create({
  link: { fontFamily: fonts.medium, textDecorationLine: 'underline' },
});
