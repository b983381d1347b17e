import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Card,
  FormLayout,
  FormTextField,
  RecordFallback,
  ScreenHeader,
} from '../../components/common';
import { DocumentCard } from '../../components/documents/DocumentCard';
import { useServerConfig } from '../../hooks/common/useServerConfig';
import { useDeclineDocument } from '../../hooks/documents/useDocumentMutations';
import { useDocument } from '../../hooks/documents/useDocuments';
import type { ScreenProps } from '../../types/navigation';
import { closeScreen } from '../../utils/navigation';

export function DeclineDocumentScreen({
  route,
  navigation,
}: ScreenProps<'DeclineDocument'>): React.JSX.Element {
  const { t } = useTranslation();
  const { documentId } = route.params;
  const { limits } = useServerConfig();
  const documentQuery = useDocument(documentId);
  const declineDocument = useDeclineDocument(documentId);
  const form = useForm({ defaultValues: { reason: '' } });

  if (!documentQuery.data) {
    return (
      <RecordFallback
        title={t('documents.document')}
        query={documentQuery}
        notFoundMessage={t('documents.removedMessage')}
      />
    );
  }

  async function submitReason({ reason }: { reason: string }): Promise<void> {
    await declineDocument.mutateAsync(reason);
    closeScreen(navigation);
  }

  return (
    <FormLayout
      form={form}
      header={<ScreenHeader title={t('documents.decline.title')} />}
      submitLabel={t('documents.decline.submit')}
      submitVariant="destructive"
      onSubmit={submitReason}
    >
      <Card>
        <FormTextField
          control={form.control}
          name="reason"
          label={t('documents.decline.label')}
          hint={t('documents.decline.hint')}
          rules={{ isRequired: true, maxLength: limits.documentDeclineReasonMaxLength }}
          autoFocus
          multiline
        />
      </Card>
      <DocumentCard document={documentQuery.data} audience="expert" />
    </FormLayout>
  );
}
