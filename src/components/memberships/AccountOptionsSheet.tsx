import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Trash2 from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDeleteBillingAccount } from '../../hooks/memberships/useAccountArchive';
import type { BillingAccount } from '../../types/memberships';
import { hasErrorCode } from '../../utils/apiError';
import { getErrorMessage } from '../../utils/errorMessages';
import { closeScreen } from '../../utils/navigation';
import { showToast } from '../../utils/toasts';
import { Banner, BottomSheet, Button, MenuRows, type MenuItem } from '../common';

type AccountOptionsSheetProps = { account: BillingAccount; onDismiss: () => void };

/** A deletion is confirmed in the sheet, because iOS cannot present a dialog while it closes. */
export function AccountOptionsSheet({
  account,
  onDismiss,
}: AccountOptionsSheetProps): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const { mutate, isPending, error } = useDeleteBillingAccount(account.id);
  const { name } = account;

  function deleteAccount(): void {
    mutate(undefined, {
      onSuccess() {
        showToast(t('leavers.delete.done', { name }));
        closeScreen(navigation);
      },
    });
  }

  const archiveItem: MenuItem = {
    icon: Archive,
    title: t(account.leavingOn ? 'leavers.changeDate' : 'leavers.archive'),
    subtitle: t(account.leavingOn ? 'leavers.changeDateHint' : 'leavers.archiveHint'),
    onPress() {
      onDismiss();
      navigation.navigate('ArchiveAccount', { accountId: account.id });
    },
  };
  const archiveItems = account.isArchived ? [] : [archiveItem];
  const deleteItem: MenuItem = {
    icon: Trash2,
    tone: 'danger',
    title: t('leavers.delete.action'),
    subtitle: t('leavers.delete.hint'),
    onPress: () => setIsConfirmingDeletion(true),
  };
  const confirmationButtons = (
    <>
      {error && <Banner icon={CircleAlert} tone="danger" message={getErrorMessage(error)} />}
      <Button
        variant="destructive"
        label={t('leavers.delete.confirm')}
        isLoading={isPending}
        onPress={deleteAccount}
      />
      <Button
        variant="secondary"
        label={t('common.cancel')}
        isDisabled={isPending}
        onPress={onDismiss}
      />
    </>
  );

  if (hasErrorCode(error, 'account_has_records')) {
    return (
      <BottomSheet isVisible title={name} onDismiss={onDismiss}>
        <Banner icon={CircleAlert} tone="danger" message={getErrorMessage(error)} />
        <View>
          <MenuRows items={archiveItems} />
        </View>
      </BottomSheet>
    );
  }
  return (
    <BottomSheet
      isVisible
      title={name}
      footer={isConfirmingDeletion && confirmationButtons}
      onDismiss={onDismiss}
    >
      {isConfirmingDeletion ? (
        <Banner
          icon={TriangleAlert}
          tone="warning"
          title={t('leavers.delete.title', { name })}
          message={t('leavers.delete.message')}
        />
      ) : (
        <View>
          <MenuRows items={[...archiveItems, deleteItem]} />
        </View>
      )}
    </BottomSheet>
  );
}
