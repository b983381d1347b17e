import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServerConfig } from '../../hooks/common/useServerConfig';
import { useRespondToOffer } from '../../hooks/offers/useOfferMutations';
import type { Offer, OfferStudent } from '../../types/offers';
import { getErrorMessage } from '../../utils/errorMessages';
import { formatAmount } from '../../utils/money';
import { isGoing } from '../../utils/offers/offers';
import { AppText, Banner, BottomSheet, Button, MenuRows, type MenuItem } from '../common';

const ACTION_APPEARANCE = {
  accept: { icon: UserRoundCheck, tone: 'success' },
  decline: { icon: UserRoundX, tone: 'neutral' },
  'remove-student': { icon: UserRoundX, tone: 'danger' },
} as const;

type ManagerAction = keyof typeof ACTION_APPEARANCE;

type OfferStudentSheetProps = { offer: Offer; student: OfferStudent; onDismiss: () => void };

function listActions({ status }: OfferStudent): ManagerAction[] {
  if (isGoing(status)) {
    return ['remove-student'];
  }
  return status === 'unanswered' ? ['accept', 'decline'] : ['accept'];
}

/** The confirmation replaces the rows, because iOS cannot open a dialog while a sheet is closing. */
export function OfferStudentSheet({
  offer,
  student,
  onDismiss,
}: OfferStudentSheetProps): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { currency } = useServerConfig();
  const [selectedAction, setSelectedAction] = useState<ManagerAction | null>(null);
  const respond = useRespondToOffer(offer.id);
  const { billingAccountId, invoiceId } = student;

  const actions = offer.status === 'cancelled' ? [] : listActions(student);
  const items: MenuItem[] = actions.map(action => ({
    ...ACTION_APPEARANCE[action],
    title: t(`offers.actions.${action}.title`),
    onPress: () => setSelectedAction(action),
  }));
  if (invoiceId) {
    items.unshift({
      icon: ReceiptText,
      title: t('offers.openInvoice'),
      onPress: () => {
        onDismiss();
        navigation.navigate('InvoiceDetail', { invoiceId });
      },
    });
  }

  function submitAction(action: ManagerAction): void {
    respond.mutate(
      { action, billingAccountId, expectedPrice: offer.price },
      { onSuccess: onDismiss },
    );
  }

  return (
    <BottomSheet isVisible title={student.name} onDismiss={onDismiss}>
      {selectedAction ? (
        <>
          <AppText color="mutedText">
            {t(`offers.actions.${selectedAction}.message`, {
              amount: formatAmount(offer.price, currency),
            })}
          </AppText>
          {respond.error && (
            <Banner icon={CircleAlert} tone="danger" message={getErrorMessage(respond.error)} />
          )}
          <Button
            variant={selectedAction === 'remove-student' ? 'destructive' : 'primary'}
            label={t(`offers.actions.${selectedAction}.confirm`)}
            isLoading={respond.isPending}
            onPress={() => submitAction(selectedAction)}
          />
        </>
      ) : (
        <View>
          <MenuRows items={items} />
        </View>
      )}
    </BottomSheet>
  );
}
