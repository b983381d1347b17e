import { useNavigation } from '@react-navigation/native';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/common/useIsOnline';
import { useRequestSigningCode } from '../../hooks/documents/useDocumentMutations';
import { useSigningState } from '../../hooks/documents/useSigningState';
import { canSign } from '../../utils/documents/documents';
import { showErrorToast } from '../../utils/toasts';
import { AppText, Button, ButtonRow } from '../common';
import { SigningBanner } from './SigningBanner';

type SigningActionsProps = { documentId: string; isPdfDisplayed: boolean };

export function SigningActions({
  documentId,
  isPdfDisplayed,
}: SigningActionsProps): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const signingState = useSigningState();
  const requestCode = useRequestSigningCode(documentId, { onValidCode: 'keep' });
  const onlineHint = t(
    isPdfDisplayed ? 'documents.signing.codeHint' : 'documents.signing.notDisplayedHint',
  );

  function startSigning(): void {
    requestCode.mutate(undefined, {
      onSuccess: delivery => navigation.navigate('SignDocument', { documentId, ...delivery }),
      onError: error => showErrorToast(error),
    });
  }

  return (
    <>
      <SigningBanner state={signingState} />
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('documents.decline.action')}
          isDisabled={!isOnline || requestCode.isPending}
          onPress={() => navigation.navigate('DeclineDocument', { documentId })}
        />
        <Button
          variant="accent"
          icon={PenLine}
          label={t('documents.signing.sign')}
          isDisabled={!isOnline || !isPdfDisplayed || !canSign(signingState)}
          isLoading={requestCode.isPending}
          onPress={startSigning}
        />
      </ButtonRow>
      {canSign(signingState) && (
        <AppText variant="caption" color="mutedText" align="center">
          {isOnline ? onlineHint : t('documents.signing.offlineHint')}
        </AppText>
      )}
    </>
  );
}
