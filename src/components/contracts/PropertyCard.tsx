import type { LucideIcon } from 'lucide-react-native';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Ruler from 'lucide-react-native/icons/ruler';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles, radius, spacing } from '../../config/theme';
import type { RentedProperty } from '../../types/contracts';
import { formatArea } from '../../utils/contracts/properties';
import { AppText, Card, Icon } from '../common';
import { PropertyIllustration } from './PropertyIllustration';

type PropertyCardProps = { property: RentedProperty };

export function PropertyCard({ property }: PropertyCardProps): React.JSX.Element {
  const { t } = useTranslation();
  const styles = useStyles();
  const { section, label, area, rooms, description } = property;

  return (
    <Card>
      <View style={styles.illustration}>
        <PropertyIllustration section={section} />
      </View>
      <AppText role="heading" variant="heading" selectable>
        {label}
      </AppText>
      <View style={styles.measurements}>
        <Measurement icon={Ruler} text={formatArea(area)} />
        {rooms !== null && (
          <Measurement icon={DoorOpen} text={t('properties.roomCount', { count: rooms })} />
        )}
      </View>
      {description !== '' && (
        <AppText color="mutedText" selectable>
          {description}
        </AppText>
      )}
    </Card>
  );
}

function Measurement({ icon, text }: { icon: LucideIcon; text: string }): React.JSX.Element {
  const styles = useStyles();
  return (
    <View style={styles.measurement}>
      <Icon icon={icon} color="info" size={18} />
      <AppText variant="label" color="info">
        {text}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  illustration: {
    marginHorizontal: -spacing.lg,
    marginTop: -spacing.lg,
    marginBottom: spacing.xs,
    overflow: 'hidden',
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  measurements: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  measurement: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.infoBackground,
  },
}));
