import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Upload from 'lucide-react-native/icons/upload';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/common/useIsOnline';
import { getErrorMessage } from '../../utils/errorMessages';
import { AppText, Banner, Button } from '../common';

type ChooseFileButtonProps = {
  label: string;
  hint?: string;
  upload: { error: Error | null; isPending: boolean; mutate: () => void };
};

/** An error stays above the button, because it describes how to correct the file. */
export function ChooseFileButton({
  label,
  hint,
  upload,
}: ChooseFileButtonProps): React.JSX.Element {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const caption = isOnline ? hint : t('imports.offlineHint');

  return (
    <>
      {upload.error && (
        <Banner
          icon={CircleAlert}
          tone="danger"
          title={t('imports.uploadFailed')}
          message={getErrorMessage(upload.error)}
        />
      )}
      <Button
        icon={Upload}
        label={label}
        isDisabled={!isOnline}
        isLoading={upload.isPending}
        onPress={upload.mutate}
      />
      {caption !== undefined && (
        <AppText variant="caption" color="mutedText" align="center">
          {caption}
        </AppText>
      )}
    </>
  );
}
