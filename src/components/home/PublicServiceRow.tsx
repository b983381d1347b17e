import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PUBLIC_SERVICES, type PublicService } from '../../config/publicServices';
import { fonts, spacing } from '../../config/theme';
import { AppText, Card, IconTile, Touchable, UnreadBadge } from '../common';

type PublicServiceRowProps = {
  unreadCounts: Partial<Record<PublicService['name'], number>>;
  onSelect: (route: PublicService['route']) => void;
};

export function PublicServiceRow({
  unreadCounts,
  onSelect,
}: PublicServiceRowProps): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <>
      <AppText role="heading" variant="heading">
        {t('home.district')}
      </AppText>
      <Card style={styles.row}>
        {PUBLIC_SERVICES.map(({ name, icon, tone, route }) => (
          <Touchable key={name} onPress={() => onSelect(route)} style={styles.tile}>
            <View>
              <IconTile icon={icon} tone={tone} />
              <View style={styles.badge}>
                <UnreadBadge count={unreadCounts[name] ?? 0} />
              </View>
            </View>
            <AppText variant="badge" style={styles.label}>
              {t(`publicServices.${name}.title`)}
            </AppText>
          </Touchable>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 0, paddingHorizontal: spacing.sm },
  tile: { flexGrow: 1, minWidth: '25%', alignItems: 'center', gap: spacing.sm },
  badge: { position: 'absolute', top: -spacing.xs, right: -spacing.sm },
  label: { fontFamily: fonts.semiBold },
});
