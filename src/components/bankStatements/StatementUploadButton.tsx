import Languages from 'lucide-react-native/icons/languages';
import { useTranslation } from 'react-i18next';
import { useUploadStatement } from '../../hooks/bankStatements/useStatementMutations';
import type { BillingSection } from '../../types/billing';
import { hasErrorCode } from '../../utils/apiError';
import { AppText, MenuSheet } from '../common';
import { ChooseFileButton } from '../imports/ChooseFileButton';

const OTHER_ENCODINGS = ['windows-1252', 'windows-1250', 'windows-1251', 'utf-16le'] as const;

type StatementUploadButtonProps = {
  section: BillingSection;
  label: string;
  hint?: string;
  onUploaded: (statementId: string) => void;
};

/** Asks for the encoding when the chosen file is not UTF-8. */
export function StatementUploadButton({
  section,
  onUploaded,
  ...buttonProps
}: StatementUploadButtonProps): React.JSX.Element {
  const { t } = useTranslation();
  const upload = useUploadStatement(section, onUploaded);
  const needsEncoding = hasErrorCode(upload.error, 'import_invalid_encoding');

  return (
    <>
      <ChooseFileButton
        {...buttonProps}
        upload={needsEncoding ? { ...upload, error: null } : upload}
      />
      {needsEncoding && (
        <MenuSheet
          title={t('bankStatements.encoding.title')}
          items={OTHER_ENCODINGS.map(encoding => ({
            icon: Languages,
            title: t(`bankStatements.encoding.${encoding}.title`),
            subtitle: t(`bankStatements.encoding.${encoding}.hint`),
            onPress: () => upload.mutate(encoding),
          }))}
          onDismiss={upload.reset}
        >
          <AppText color="mutedText">{t('bankStatements.encoding.message')}</AppText>
        </MenuSheet>
      )}
    </>
  );
}
