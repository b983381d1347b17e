import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AssignmentForm } from '../../components/bankStatements/AssignmentForm';
import { ChosenAccountsCard } from '../../components/bankStatements/ChosenAccountsCard';
import { TransferHeading } from '../../components/bankStatements/TransferHeading';
import { AccountChoiceList } from '../../components/billing/collection/AccountChoiceList';
import {
  Button,
  Card,
  EmptyState,
  ScreenFallback,
  ScreenHeader,
  ScreenLayout,
} from '../../components/common';
import {
  useBankTransfer,
  useRecordTransfer,
  useSkipTransfer,
} from '../../hooks/bankStatements/useBankTransfers';
import { useReceivablesOfAccounts } from '../../hooks/billing/collection/useReceivables';
import { useServerConfig } from '../../hooks/common/useServerConfig';
import type { ScreenProps } from '../../types/navigation';
import { describeRecording, mergeReceivables } from '../../utils/bankStatements/transfers';
import { closeScreen } from '../../utils/navigation';

export function AssignTransferScreen({
  route,
  navigation,
}: ScreenProps<'AssignTransfer'>): React.JSX.Element {
  const { t } = useTranslation();
  const { transferId } = route.params;
  const { currency } = useServerConfig();
  const transferQuery = useBankTransfer(transferId);
  const recordTransfer = useRecordTransfer(transferId);
  const skipTransfer = useSkipTransfer();
  const [accountIds, setAccountIds] = useState<string[]>([]);
  const [isAdding, setIsAdding] = useState(false);
  const receivablesQueries = useReceivablesOfAccounts(accountIds);
  const receivables = mergeReceivables(receivablesQueries.flatMap(query => query.data ?? []));
  const unloadedQuery = receivablesQueries.find(query => !query.data);
  const title = t('bankTransfers.assignTitle');

  function addAccount(accountId: string): void {
    setAccountIds([...new Set([...accountIds, accountId])]);
    setIsAdding(false);
  }

  if (!transferQuery.data || unloadedQuery) {
    return <ScreenFallback title={title} query={unloadedQuery ?? transferQuery} />;
  }
  const transfer = transferQuery.data;
  const header = <ScreenHeader title={title} subtitle={t(`sections.${transfer.section}`)} />;
  const transferCard = (
    <Card>
      <TransferHeading transfer={transfer} />
    </Card>
  );

  // Another manager has recorded it, or an attempt whose response was lost.
  if (transfer.status === 'recorded' && (recordTransfer.isIdle || recordTransfer.isError)) {
    return (
      <ScreenLayout header={header}>
        {transferCard}
        <EmptyState
          icon={CircleCheck}
          tone="success"
          title={t('bankTransfers.alreadyRecorded')}
          message={describeRecording(transfer, currency)}
          action={{ label: t('removedRecord.goBack'), onPress: navigation.goBack }}
        />
      </ScreenLayout>
    );
  }
  if (!receivables || isAdding) {
    const footer = receivables ? (
      <Button variant="secondary" label={t('common.cancel')} onPress={() => setIsAdding(false)} />
    ) : (
      <Button
        variant="secondary"
        label={t('bankTransfers.skipTransfer')}
        isLoading={skipTransfer.isPending}
        onPress={() =>
          skipTransfer.mutate(transferId, { onSuccess: () => closeScreen(navigation) })
        }
      />
    );
    return (
      <ScreenLayout header={header} footer={footer} isScrollable={false}>
        <AccountChoiceList
          section={transfer.section}
          question={t('bankTransfers.question')}
          header={transferCard}
          onChoose={addAccount}
        />
      </ScreenLayout>
    );
  }
  return (
    <AssignmentForm
      key={accountIds.join()}
      header={header}
      amount={transfer.amount}
      receivables={receivables}
      onSubmit={recordTransfer.mutateAsync}
    >
      {transferCard}
      <ChosenAccountsCard
        receivables={receivables}
        onAdd={() => setIsAdding(true)}
        onRemove={accountId => setAccountIds(accountIds.filter(id => id !== accountId))}
      />
    </AssignmentForm>
  );
}
