import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useServerConfig } from '../../../hooks/common/useServerConfig';
import type { CommonRequestValues, RequestInput } from '../../../types/requests';
import { getTextRules } from '../../../utils/requests/requestRules';
import { Card, FormChipField, FormTextField } from '../../common';
import { RequestFormLayout, type RequestFormProps } from './RequestFormLayout';

type SchoolOfficeValues = CommonRequestValues & { kind: string; comment: string };

type SchoolOfficeFormProps = RequestFormProps & { type: 'certificate' | 'application' | 'benefit' };

/** A certificate, an application or a benefit. The three differ in their kinds. */
export function SchoolOfficeForm(props: SchoolOfficeFormProps): React.JSX.Element {
  const { t } = useTranslation();
  const { limits, requests: catalog } = useServerConfig();
  const { type } = props;
  const draft = props.failedRequest?.payload;
  const fields = draft?.type === type ? draft.fields : undefined;
  const form = useForm<SchoolOfficeValues>({
    defaultValues: {
      ...props.commonValues,
      kind: fields?.kind ?? '',
      comment: fields?.comment ?? '',
    },
  });
  const isOtherKind = useWatch({ control: form.control, name: 'kind' }) === 'other';

  function toRequestInput({ kind, comment }: SchoolOfficeValues): RequestInput {
    // The field offers only the kinds of `type`, which the compiler cannot correlate.
    return { type, fields: { kind, comment: comment.trim() || null } } as RequestInput;
  }

  return (
    <RequestFormLayout
      {...props}
      form={form}
      fieldNames={{ 'fields.kind': 'kind', 'fields.comment': 'comment' }}
      toRequestInput={toRequestInput}
    >
      <Card>
        <FormChipField
          control={form.control}
          name="kind"
          label={t(`requestForms.types.${type}.kind`)}
          options={catalog.kinds[type].map(value => ({
            value,
            label: t(`requests.kinds.${value}`),
          }))}
          dependentField="comment"
          isRequired
        />
        <FormTextField
          control={form.control}
          name="comment"
          rules={{ ...getTextRules(limits).comment, isRequired: isOtherKind }}
          label={t('requestForms.comment')}
          placeholder={t(`requestForms.types.${type}.commentPlaceholder`)}
          hint={t(isOtherKind ? 'requestForms.otherKindHint' : 'requestForms.commentHint')}
          multiline
        />
      </Card>
    </RequestFormLayout>
  );
}
