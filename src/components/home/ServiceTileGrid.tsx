import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import type { Tone } from '../../types/theme';
import { AppText, Card, IconTile, MenuCard, UnreadBadge, type MenuItem } from '../common';

type Tile = MenuItem & { tone: Tone; subtitle: string };

type ServiceTileGridProps = {
  title: string;
  tiles: Tile[];
};

/** Tiles in two columns. With an odd count, the last one is a full-width row. */
export function ServiceTileGrid({ title, tiles }: ServiceTileGridProps): React.JSX.Element {
  const pairedCount = tiles.length - (tiles.length % 2);
  return (
    <>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      {pairedCount > 0 && (
        <View style={styles.grid}>
          {tiles.slice(0, pairedCount).map(tile => (
            <Card key={tile.title} onPress={tile.onPress} style={styles.tile}>
              <IconTile icon={tile.icon} tone={tile.tone} />
              <View>
                <AppText variant="cardTitle">{tile.title}</AppText>
                <AppText variant="caption" color="mutedText" numberOfLines={2}>
                  {tile.subtitle}
                </AppText>
              </View>
              <View style={styles.badge}>
                <UnreadBadge count={tile.unreadCount ?? 0} />
              </View>
            </Card>
          ))}
        </View>
      )}
      {pairedCount < tiles.length && <MenuCard items={tiles.slice(pairedCount)} />}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  tile: { flexGrow: 1, flexBasis: '40%' },
  badge: { position: 'absolute', top: spacing.lg, right: spacing.lg },
});
