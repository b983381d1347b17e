import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SECTION_APPEARANCE } from '../../config/sections';
import { spacing } from '../../config/theme';
import type { Section, User } from '../../types/api';
import type { UnreadCount } from '../../types/notifications';
import { getOwnAccounts } from '../../utils/memberships';
import { countUnread } from '../../utils/notifications';
import { joinNames } from '../../utils/text';
import { AppText, Card, IconTile } from '../common';
import { UnreadBadge } from '../common/UnreadBadge';

type SectionTilesProps = {
  user: User;
  sections: Section[];
  unreadCounts: UnreadCount[];
  onSelect: (section: Section) => void;
};

export function SectionTiles({
  user,
  sections,
  unreadCounts,
  onSelect,
}: SectionTilesProps): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <View style={styles.grid}>
      {sections.map(section => (
        <Card key={section} onPress={() => onSelect(section)} style={styles.tile}>
          <IconTile {...SECTION_APPEARANCE[section]} />
          <View>
            <AppText variant="cardTitle">{t(`sections.${section}`)}</AppText>
            <AppText variant="caption" color="mutedText" numberOfLines={2}>
              {joinNames(getOwnAccounts(user, section).map(account => account.shortName))}
            </AppText>
          </View>
          <View style={styles.badge}>
            <UnreadBadge count={countUnread(unreadCounts, section)} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  tile: { flexGrow: 1, flexBasis: '40%' },
  badge: { position: 'absolute', top: spacing.lg, right: spacing.lg },
});
