import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Share from 'lucide-react-native/icons/share';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type Svg from 'react-native-svg';
import { createThemedStyles, radius, spacing } from '../../../config/theme';
import { useShareQrCode } from '../../../hooks/billing/transfers/useTransferSharing';
import type { Transfer } from '../../../types/transfers';
import { getErrorMessage } from '../../../utils/errorMessages';
import { Amount, AppText, Banner, BottomSheet, Button } from '../../common';
import { QrCode } from './QrCode';

const QR_CODE_SIZE = 256;

type QrCodeSheetProps = { transfer: Transfer; qrText: string; onDismiss: () => void };

export function QrCodeSheet({ transfer, qrText, onDismiss }: QrCodeSheetProps): React.JSX.Element {
  const { t } = useTranslation();
  const styles = useStyles();
  const svgRef = useRef<Svg>(null);
  const shareQrCode = useShareQrCode(svgRef);

  const footer = (
    <>
      {shareQrCode.error && (
        <Banner icon={CircleAlert} tone="danger" message={getErrorMessage(shareQrCode.error)} />
      )}
      <Button
        icon={Share}
        label={t('transfers.qr.share')}
        isLoading={shareQrCode.isPending}
        onPress={shareQrCode.mutate}
      />
    </>
  );

  return (
    <BottomSheet isVisible title={t('transfers.qr.title')} footer={footer} onDismiss={onDismiss}>
      <View accessible role="img" aria-label={t('transfers.qr.label')} style={styles.frame}>
        <QrCode ref={svgRef} text={qrText} size={QR_CODE_SIZE} />
      </View>
      <View style={styles.summary}>
        <Amount
          amount={transfer.amount}
          currency={transfer.currency}
          variant="title"
          color="link"
        />
        <AppText variant="label" align="center">
          {t('transfers.qr.recipient', { name: transfer.holder })}
        </AppText>
      </View>
      <AppText variant="caption" color="mutedText" align="center">
        {t('transfers.qr.instructions')}
      </AppText>
    </BottomSheet>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    alignSelf: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radius.card,
    borderColor: colors.border,
  },
  summary: { alignItems: 'center', gap: spacing.xs },
}));
