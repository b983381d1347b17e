import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SECTION_APPEARANCE } from '../../config/sections';
import { spacing } from '../../config/theme';
import { useCalendar } from '../../hooks/common/useCalendar';
import { useServerConfig } from '../../hooks/common/useServerConfig';
import type { Contract } from '../../types/contracts';
import {
  describeRemainingTime,
  describeTerm,
  getContractPhase,
} from '../../utils/contracts/contracts';
import { describeSize } from '../../utils/contracts/properties';
import { getMonthlyAmount } from '../../utils/contracts/rent';
import { getMonth } from '../../utils/dates';
import { formatAmount } from '../../utils/money';
import { joinDetails } from '../../utils/text';
import { AppText, Card, Divider, IconTile, ListRow } from '../common';
import { ContractStatusBadge } from './ContractStatusBadge';

type ContractCardProps = {
  contract: Contract;
  /** Staff identify a contract by its tenant, and a tenant by its property. */
  titleField: 'tenant' | 'property';
  onPress: () => void;
};

export function ContractCard({
  contract,
  titleField,
  onPress,
}: ContractCardProps): React.JSX.Element {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const { currency } = useServerConfig();
  const { section, number, tenantName, property, rent } = contract;
  const phase = getContractPhase(contract, calendar);
  const tone = phase === 'active' ? SECTION_APPEARANCE[section].tone : 'neutral';
  const remainingTime = describeRemainingTime(contract, calendar);
  const rentAmount = rent && getMonthlyAmount(rent, getMonth(calendar.getToday()));
  const texts =
    titleField === 'property' && property
      ? { title: property.label, subtitle: joinDetails(number, describeSize(property)) }
      : { title: tenantName, subtitle: joinDetails(number, property?.label) };

  return (
    <Card onPress={onPress}>
      <ListRow isClamped leading={<IconTile icon={FileText} tone={tone} />} {...texts} />
      <Divider />
      <View style={styles.footer}>
        <View style={styles.term}>
          <AppText variant="captionStrong">{describeTerm(contract, calendar)}</AppText>
          {remainingTime !== null && (
            <AppText variant="caption" color="mutedText">
              {remainingTime}
            </AppText>
          )}
          {rentAmount !== null && phase !== 'ended' && (
            <AppText variant="caption" color="mutedText">
              {t('schedules.price.monthly', { amount: formatAmount(rentAmount, currency) })}
            </AppText>
          )}
        </View>
        <ContractStatusBadge phase={phase} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  term: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
