import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { fonts, spacing } from '../../config/theme';
import { useOpenLink } from '../../hooks/common/useOpenLink';
import { splitBlocks } from '../../utils/bodyText';
import { splitLinks } from '../../utils/textLinks';
import { AppText } from './AppText';

type BodyTextProps = { text: string };

/** Shows plain text as selectable paragraphs and list items, with tappable links. */
export function BodyText({ text }: BodyTextProps): React.JSX.Element {
  return (
    <View style={styles.blocks}>
      {splitBlocks(text).map((block, blockIndex) => (
        <View key={blockIndex} style={styles.block}>
          {block.isListItem && (
            <AppText aria-hidden variant="bodyLarge" color="mutedText">
              •
            </AppText>
          )}
          <AppText selectable variant="bodyLarge" style={styles.paragraph}>
            {splitLinks(block.text).map((segment, segmentIndex) =>
              segment.url ? (
                <TextLink key={segmentIndex} text={segment.text} url={segment.url} />
              ) : (
                segment.text
              ),
            )}
          </AppText>
        </View>
      ))}
    </View>
  );
}

function TextLink({ text, url }: { text: string; url: string }): React.JSX.Element {
  const { t } = useTranslation();
  const openLink = useOpenLink(t('bodyText.linkFailed'));
  return (
    <AppText
      role="link"
      variant="bodyLarge"
      color="link"
      onPress={() => openLink(url)}
      style={styles.link}
    >
      {/* Non-breaking spaces keep a phone number on one line. */}
      {text.replace(/ /g, '\u00a0')}
    </AppText>
  );
}

const styles = StyleSheet.create({
  blocks: { gap: spacing.md },
  block: { flexDirection: 'row', gap: spacing.sm },
  paragraph: { flex: 1, minWidth: 0 },
  link: { fontFamily: fonts.medium, textDecorationLine: 'underline' },
});
