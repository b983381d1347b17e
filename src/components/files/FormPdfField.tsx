import FileCheck from 'lucide-react-native/icons/file-check';
import FileUp from 'lucide-react-native/icons/file-up';
import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { createThemedStyles, radius, spacing } from '../../config/theme';
import type { FormPickerProps } from '../../hooks/common/usePickerField';
import { useServerConfig } from '../../hooks/common/useServerConfig';
import { usePdfUpload, type UploadedPdf } from '../../hooks/files/usePdfUpload';
import { toMegabytes } from '../../utils/files/fileSize';
import { Field, IconTile, ListRow, ProgressBar, Touchable } from '../common';

type FormPdfFieldProps<Values extends FieldValues> = Omit<FormPickerProps<Values>, 'validate'> & {
  /** The name of the PDF that the record already has. */
  savedFileName?: string;
  onUploaded?: (pdf: UploadedPdf) => void;
};

/** Picks a PDF and uploads it at once. The value is the upload's URL, or an empty string. */
export function FormPdfField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  isRequired = false,
  savedFileName,
  onUploaded,
}: FormPdfFieldProps<Values>): React.JSX.Element {
  const { t } = useTranslation();
  const styles = useStyles();
  const megabytes = toMegabytes(useServerConfig().limits.pdfMaxBytes);
  const [uploadedFileName, setUploadedFileName] = useState<string>();
  const upload = usePdfUpload(selectUpload);
  const { field, fieldState } = useController({ control, name, rules: { validate: validateUrl } });
  const fileName = field.value ? uploadedFileName : savedFileName;

  function selectUpload(pdf: UploadedPdf): void {
    setUploadedFileName(pdf.name);
    field.onChange(pdf.url);
    onUploaded?.(pdf);
  }

  /** A new URL is validated while its upload is still pending, so only the previous one is rejected. */
  function validateUrl(url: string): string | undefined {
    if (upload.isPending && url === field.value) {
      return t('pdfField.stillUploading');
    }
    return isRequired && !url ? t('pdfField.required') : undefined;
  }

  const error = upload.errorMessage ?? fieldState.error?.message;
  const idleHint = fileName ? t('pdfField.replace') : t('pdfField.limit', { megabytes });
  return (
    <Field label={label} hint={hint} error={error}>
      <Touchable
        disabled={upload.isPending}
        onPress={upload.pickPdf}
        style={[styles.box, !fileName && styles.emptyBox, error !== undefined && styles.invalidBox]}
      >
        <ListRow
          isClamped
          leading={
            <IconTile icon={fileName ? FileCheck : FileUp} tone={fileName ? 'success' : 'info'} />
          }
          title={fileName ?? t('pdfField.choose')}
          subtitle={
            upload.percent === null
              ? idleHint
              : t('pdfField.progress', { percent: Math.round(upload.percent) })
          }
        />
        {upload.percent !== null && (
          <ProgressBar label={t('pdfField.uploading')} percent={upload.percent} />
        )}
      </Touchable>
    </Field>
  );
}

const useStyles = createThemedStyles(colors => ({
  box: {
    gap: spacing.md,
    padding: spacing.md,
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  emptyBox: { borderStyle: 'dashed', borderColor: colors.mutedText },
  invalidBox: { borderColor: colors.danger },
}));
