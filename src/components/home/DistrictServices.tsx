import ChevronRight from 'lucide-react-native/icons/chevron-right';
import UserSearch from 'lucide-react-native/icons/user-search';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PUBLIC_SERVICES, type PublicService } from '../../config/publicServices';
import { createThemedStyles, fonts, radius, spacing } from '../../config/theme';
import { useIsLargeText } from '../../hooks/common/useIsLargeText';
import { AppText, Card, Icon, IconTile, Touchable, UnreadBadge } from '../common';

type DistrictServicesProps = {
  unreadCounts: Partial<Record<PublicService['name'], number>>;
  onSelect: (route: PublicService['route'] | 'Experts') => void;
};

/** What every signed-in user has without a membership: the public services and Experts. */
export function DistrictServices({
  unreadCounts,
  onSelect,
}: DistrictServicesProps): React.JSX.Element {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <>
      <AppText role="heading" variant="heading">
        {t('home.district')}
      </AppText>
      <Card style={styles.card}>
        <View style={styles.row}>
          {PUBLIC_SERVICES.map(({ name, icon, tone, route }) => (
            <Touchable
              key={name}
              onPress={() => onSelect(route)}
              style={[styles.tile, isLargeText && styles.wideTile]}
            >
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
        </View>
        <Touchable onPress={() => onSelect('Experts')} style={styles.expertsLink}>
          <Icon icon={UserSearch} color="info" size={20} />
          <AppText variant="label" color="info">
            {t('listings.experts')}
          </AppText>
          <AppText variant="caption" color="info" align="right" style={styles.expertsHint}>
            {t('home.expertsHint')}
          </AppText>
          <Icon icon={ChevronRight} color="info" size={18} />
        </Touchable>
      </Card>
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: { gap: spacing.lg, paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  tile: { flexGrow: 1, minWidth: '25%', alignItems: 'center', gap: spacing.sm },
  wideTile: { minWidth: '50%' },
  badge: { position: 'absolute', top: -spacing.xs, right: -spacing.sm },
  label: { fontFamily: fonts.semiBold },
  expertsLink: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.card - spacing.xs,
    backgroundColor: colors.infoBackground,
  },
  expertsHint: { flex: 1 },
}));
