import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useConfirmedAction } from '../../hooks/common/useConfirmedAction';
import { useWithdrawDocument } from '../../hooks/documents/useDocumentMutations';
import type { SignDocument } from '../../types/documents';
import { Banner, Button, ConfirmDialog } from '../common';

type WithdrawActionsProps = { document: SignDocument };

export function WithdrawActions({ document }: WithdrawActionsProps): React.JSX.Element {
  const { t } = useTranslation();
  const withdrawDocument = useWithdrawDocument(document.id);
  const { openDialog, dialogProps } = useConfirmedAction(() => withdrawDocument.mutateAsync());
  const name = document.expertName;

  return (
    <>
      <Banner icon={Clock} tone="warning" message={t('documents.withdraw.hint', { name })} />
      <View>
        <Button variant="secondary" label={t('documents.withdraw.action')} onPress={openDialog} />
        <ConfirmDialog
          {...dialogProps}
          title={t('documents.withdraw.title')}
          message={t('documents.withdraw.message', { name })}
          confirmLabel={t('documents.withdraw.confirm')}
          dismissLabel={t('documents.withdraw.dismiss')}
        />
      </View>
    </>
  );
}
