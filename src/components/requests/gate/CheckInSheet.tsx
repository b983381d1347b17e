import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { useCheckIn, usePassVerification } from '../../../hooks/requests/useGate';
import type { GatePass } from '../../../types/requests';
import { getErrorMessage } from '../../../utils/errorMessages';
import { getVisitorLabel } from '../../../utils/requests/requests';
import { AppText, Banner, BottomSheet, Button } from '../../common';
import { PassVerdict } from '../PassVerdict';

type CheckInSheetProps = { pass: GatePass; onCheckIn: () => void; onDismiss: () => void };

/** Verifies `pass` again, because the list that it comes from may be out of date. */
export function CheckInSheet({ pass, onCheckIn, onDismiss }: CheckInSheetProps): React.JSX.Element {
  const { t } = useTranslation();
  const verificationQuery = usePassVerification(pass.code, pass.section);
  const checkIn = useCheckIn(pass.id);
  const verification = verificationQuery.isSuccess ? verificationQuery.data : undefined;
  const canCheckIn = verification?.status === 'valid' && !verification.pass?.checkedInAt;

  /** Closing the sheet during the request would hide a failure. */
  function dismissUnlessPending(): void {
    if (!checkIn.isPending) {
      onDismiss();
    }
  }

  return (
    <BottomSheet
      isVisible
      title={getVisitorLabel(pass)}
      footer={
        canCheckIn && (
          <>
            {checkIn.error && (
              <Banner icon={CircleAlert} tone="danger" message={getErrorMessage(checkIn.error)} />
            )}
            <Button
              variant="accent"
              label={t('passes.gate.checkIn')}
              isLoading={checkIn.isPending}
              onPress={() => checkIn.mutate(undefined, { onSuccess: onCheckIn })}
            />
            <AppText variant="caption" color="mutedText" align="center">
              {t('passes.gate.checkInHint')}
            </AppText>
          </>
        )
      }
      onDismiss={dismissUnlessPending}
    >
      <PassVerdict query={verificationQuery} />
    </BottomSheet>
  );
}
