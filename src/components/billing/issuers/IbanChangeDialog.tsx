import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../common';

type IbanChangeDialogProps = {
  /** Null when the bank account is being removed. */
  iban: string | null;
  onResolve: (isConfirmed: boolean) => void;
};

export function IbanChangeDialog({ iban, onResolve }: IbanChangeDialogProps): React.JSX.Element {
  const { t } = useTranslation();
  const action = iban ? 'changeIban' : 'removeIban';
  return (
    <ConfirmDialog
      isVisible
      title={t(`issuers.${action}.title`)}
      message={t(`issuers.${action}.message`, { iban })}
      confirmLabel={t(`issuers.${action}.confirm`)}
      confirmVariant={iban ? 'primary' : 'destructive'}
      onConfirm={() => onResolve(true)}
      onDismiss={() => onResolve(false)}
    />
  );
}
