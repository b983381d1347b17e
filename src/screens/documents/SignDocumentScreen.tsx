import { useIsFocused } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { CodeEntryForm } from '../../components/auth/CodeEntryForm';
import { Banner, ScreenHeader } from '../../components/common';
import { useIsOnline } from '../../hooks/common/useIsOnline';
import { useServerConfig } from '../../hooks/common/useServerConfig';
import { useRequestSigningCode, useSignDocument } from '../../hooks/documents/useDocumentMutations';
import { useDocument } from '../../hooks/documents/useDocuments';
import { useSigningState } from '../../hooks/documents/useSigningState';
import type { ScreenProps } from '../../types/navigation';
import { canSign, describeReusedCode } from '../../utils/documents/documents';

export function SignDocumentScreen({
  route,
  navigation,
}: ScreenProps<'SignDocument'>): React.JSX.Element {
  const { t } = useTranslation();
  const { documentId, ...firstDelivery } = route.params;
  const { signingLockMinutes, signingMaxAttemptCount } = useServerConfig().limits;
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const document = useDocument(documentId).data;
  const signingState = useSigningState();
  const requestCode = useRequestSigningCode(documentId, { onValidCode: 'replace' });
  const signDocument = useSignDocument(documentId);
  const delivery = requestCode.data ?? firstDelivery;

  // The document's screen shows every outcome: a signature, a withdrawal or the lock.
  const isFinished = document?.status !== 'awaiting' || !canSign(signingState);
  useEffect(() => {
    if (isFinished && isFocused) {
      navigation.popTo('DocumentDetail', { documentId });
    }
  }, [isFinished, isFocused, navigation, documentId]);

  return (
    <CodeEntryForm
      header={<ScreenHeader title={t('documents.signing.title')} subtitle={document?.title} />}
      delivery={delivery}
      message={delivery.isNew ? undefined : describeReusedCode(delivery)}
      hint={t('documents.signing.consent')}
      submitLabel={t('documents.signing.submit')}
      submitVariant="accent"
      isSubmitDisabled={!isOnline}
      onSubmit={signDocument.mutateAsync}
      onResend={requestCode.mutateAsync}
    >
      {signingState.remainingAttemptCount < signingMaxAttemptCount && (
        <Banner
          icon={TriangleAlert}
          tone="warning"
          message={t('documents.signing.attemptsLeft', {
            count: signingState.remainingAttemptCount,
            minutes: signingLockMinutes,
          })}
        />
      )}
      {!isOnline && (
        <Banner icon={WifiOff} tone="neutral" message={t('documents.signing.offlineHint')} />
      )}
    </CodeEntryForm>
  );
}
