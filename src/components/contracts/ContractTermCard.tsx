import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCalendar } from '../../hooks/common/useCalendar';
import type { Contract } from '../../types/contracts';
import {
  describeRemainingTime,
  describeTerm,
  getContractPhase,
  getElapsedPercent,
} from '../../utils/contracts/contracts';
import { AppText, Card, DetailRow, Divider, Overline, ProgressBar } from '../common';
import { ContractStatusBadge } from './ContractStatusBadge';

type ContractTermCardProps = { contract: Contract };

export function ContractTermCard({ contract }: ContractTermCardProps): React.JSX.Element {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const { startDate, endDate, terminationDate } = contract;
  const phase = getContractPhase(contract, calendar);
  const remainingTime = describeRemainingTime(contract, calendar);

  return (
    <Card>
      <View>
        <View style={styles.heading}>
          <Overline>{t('contracts.term.title')}</Overline>
          <ContractStatusBadge phase={phase} />
        </View>
        <AppText variant="title" color={phase === 'active' ? 'link' : 'text'}>
          {remainingTime ?? describeTerm(contract, calendar)}
        </AppText>
      </View>
      {remainingTime === null ? (
        <Divider />
      ) : (
        <ProgressBar
          label={t('contracts.term.title')}
          percent={getElapsedPercent(contract, calendar)}
        />
      )}
      <DetailRow label={t('contracts.fields.startDate')} value={calendar.formatDate(startDate)} />
      <DetailRow label={t('contracts.fields.endDate')} value={calendar.formatDate(endDate)} />
      <DetailRow
        label={t('contracts.term.endedEarly')}
        value={terminationDate && calendar.formatDate(terminationDate)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
