import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SECTION_APPEARANCE } from '../../config/sections';
import { spacing } from '../../config/theme';
import type { Section, User } from '../../types/api';
import { getOwnAccounts } from '../../utils/memberships';
import { joinNames } from '../../utils/text';
import { AppText, Card, IconTile } from '../common';

type SectionTilesProps = {
  user: User;
  sections: Section[];
  onSelect: (section: Section) => void;
};

export function SectionTiles({ user, sections, onSelect }: SectionTilesProps): React.JSX.Element {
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
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  tile: { flexGrow: 1, flexBasis: '40%' },
});
