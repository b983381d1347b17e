import Info from 'lucide-react-native/icons/info';
import QrCodeIcon from 'lucide-react-native/icons/qr-code';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../../config/theme';
import type { Invoice } from '../../../types/billing';
import type { Transfer } from '../../../types/transfers';
import { createQrText } from '../../../utils/billing/transferQrCode';
import { listTransferValues } from '../../../utils/billing/transfers';
import { Banner, Card, MenuCard, type MenuItem } from '../../common';
import { CopyRows } from './CopyRows';
import { QrCodeSheet } from './QrCodeSheet';
import { StandingOrderSheet } from './StandingOrderSheet';

type TransferDetailsProps = { transfer: Transfer; invoices: Invoice[] };

export function TransferDetails({ transfer, invoices }: TransferDetailsProps): React.JSX.Element {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'qrCode' | 'standingOrder'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  const qrText = createQrText(transfer);

  const qrCodeItem: MenuItem = {
    icon: QrCodeIcon,
    title: t('transfers.qr.show'),
    subtitle: t('transfers.qr.hint'),
    onPress: () => setOpenSheet('qrCode'),
  };
  const standingOrderItem: MenuItem = {
    icon: Repeat,
    title: t('transfers.standingOrder.title'),
    subtitle: t('transfers.standingOrder.hint'),
    onPress: () => setOpenSheet('standingOrder'),
  };

  return (
    <>
      <Card style={styles.values}>
        <CopyRows values={listTransferValues(transfer)} />
      </Card>
      <Banner
        icon={Info}
        tone="info"
        message={[
          t('transfers.referenceHint', { count: transfer.references.length }),
          t('transfers.statusHint', { count: invoices.length }),
        ].join(' ')}
      />
      <MenuCard items={qrText ? [qrCodeItem, standingOrderItem] : [standingOrderItem]} />
      {openSheet === 'qrCode' && qrText !== undefined && (
        <QrCodeSheet transfer={transfer} qrText={qrText} onDismiss={closeSheet} />
      )}
      {openSheet === 'standingOrder' && (
        <StandingOrderSheet invoices={invoices} onDismiss={closeSheet} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  values: { paddingVertical: spacing.xs, paddingRight: spacing.md },
});
