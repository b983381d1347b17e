import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useServerConfig } from '../../../hooks/common/useServerConfig';
import type { LocationValue } from '../../../types/map';
import type { CommonRequestValues, RequestInput } from '../../../types/requests';
import { getTextRules } from '../../../utils/requests/requestRules';
import { Card, FormChipField, FormTextField } from '../../common';
import { FormPhotoField } from '../../files/FormPhotoField';
import { FormLocationField } from '../../map/FormLocationField';
import { RequestFormLayout, type RequestFormProps } from './RequestFormLayout';

type ProblemValues = CommonRequestValues & {
  category: string;
  text: string;
  location: LocationValue;
};

type ProblemFormProps = RequestFormProps & { type: 'problem' | 'city_problem' };

/** A problem in a building or in the city. The two differ in their categories. */
export function ProblemForm(props: ProblemFormProps): React.JSX.Element {
  const { t } = useTranslation();
  const { limits, requests: catalog } = useServerConfig();
  const { type } = props;
  const draft = props.failedRequest?.payload;
  const fields = draft?.type === type ? draft.fields : undefined;
  const form = useForm<ProblemValues>({
    defaultValues: {
      ...props.commonValues,
      category: fields?.category ?? '',
      text: fields?.text ?? '',
      location: { point: draft?.location ?? null, text: fields?.place ?? '' },
    },
  });

  function toRequestInput({ category, text, location }: ProblemValues): RequestInput {
    // The field offers only the categories of `type`, which the compiler cannot correlate.
    return {
      type,
      fields: { category, text: text.trim(), place: location.text.trim() || null },
      location: location.point,
    } as RequestInput;
  }

  return (
    <RequestFormLayout
      {...props}
      form={form}
      fieldNames={{
        'fields.category': 'category',
        'fields.text': 'text',
        'fields.place': 'location',
        file: 'photos',
      }}
      toRequestInput={toRequestInput}
    >
      <Card>
        <FormChipField
          control={form.control}
          name="category"
          label={t('requestForms.problem.category')}
          options={catalog.categories[type].map(value => ({
            value,
            label: t(`requests.categories.${value}`),
          }))}
          isRequired
        />
        <FormTextField
          control={form.control}
          name="text"
          rules={getTextRules(limits).problemText}
          label={t('requestForms.problem.text')}
          placeholder={t('requestForms.problem.textPlaceholder')}
          hint={t('requestForms.problem.textHint', {
            min: limits.problemTextMinLength,
            max: limits.problemTextMaxLength,
          })}
          multiline
        />
      </Card>
      <Card>
        <FormLocationField
          control={form.control}
          name="location"
          label={t('requestForms.problem.location')}
          tone="danger"
          maxLength={limits.addressMaxLength}
          isRequired
        />
      </Card>
      <Card>
        <FormPhotoField control={form.control} name="photos" />
      </Card>
    </RequestFormLayout>
  );
}
