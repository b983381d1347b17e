import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../utils/errorMessages';
import { AppText, Banner, Button } from '../common';

type SheetConfirmationProps = {
  message: string;
  confirmLabel: string;
  mutation: { error: Error | null; isPending: boolean };
  onConfirm: () => void;
  onCancel: () => void;
};

/** Confirms an action in its own sheet, because iOS cannot present a dialog while a sheet closes. */
export function SheetConfirmation({
  message,
  confirmLabel,
  mutation,
  onConfirm,
  onCancel,
}: SheetConfirmationProps): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <>
      <AppText color="mutedText">{message}</AppText>
      {mutation.error && (
        <Banner icon={CircleAlert} tone="danger" message={getErrorMessage(mutation.error)} />
      )}
      <Button
        variant="destructive"
        label={confirmLabel}
        isLoading={mutation.isPending}
        onPress={onConfirm}
      />
      <Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />
    </>
  );
}
