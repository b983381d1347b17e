import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { splitBlocks } from '../../utils/bodyText';
import { AppText } from './AppText';
import { LinkedText } from './LinkedText';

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
          <LinkedText selectable variant="bodyLarge" text={block.text} style={styles.paragraph} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  blocks: { gap: spacing.md },
  block: { flexDirection: 'row', gap: spacing.sm },
  paragraph: { flex: 1, minWidth: 0 },
});
