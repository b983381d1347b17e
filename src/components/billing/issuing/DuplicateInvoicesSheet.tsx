import { useTranslation } from 'react-i18next';
import type { DuplicateInvoices, DuplicatePolicy, RecipientKind } from '../../../types/billing';
import { AppText, BottomSheet, Button } from '../../common';

type DuplicateInvoicesSheetProps = {
  duplicates: DuplicateInvoices;
  recipientKind: RecipientKind;
  onResolve: (policy: DuplicatePolicy) => void;
};

export function DuplicateInvoicesSheet({
  duplicates: { duplicateCount, otherCount, number },
  recipientKind,
  onResolve,
}: DuplicateInvoicesSheetProps): React.JSX.Element {
  const { t } = useTranslation();
  const hasOthers = otherCount > 0;

  return (
    <BottomSheet
      isVisible
      title={t('billing.duplicates.title')}
      onDismiss={() => onResolve('reject')}
      footer={
        <>
          {hasOthers && (
            <Button
              label={t('billing.duplicates.skip', { count: otherCount })}
              onPress={() => onResolve('skip')}
            />
          )}
          <Button
            variant={hasOthers ? 'secondary' : 'primary'}
            label={t('billing.duplicates.reject')}
            onPress={() => onResolve('reject')}
          />
          <Button
            variant="text"
            label={t('billing.duplicates.issue', { count: duplicateCount + otherCount })}
            onPress={() => onResolve('issue')}
          />
        </>
      }
    >
      <AppText color="mutedText">
        {t(`billing.duplicates.${recipientKind}`, { count: duplicateCount, number })}
      </AppText>
    </BottomSheet>
  );
}
