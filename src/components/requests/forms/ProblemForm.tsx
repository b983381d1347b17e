import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useEffect, useRef } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useServerConfig } from '../../../hooks/common/useServerConfig';
import { useOwnAddress } from '../../../hooks/requests/useOwnAddress';
import type { LocationValue } from '../../../types/map';
import type { CommonRequestValues, RequestInput } from '../../../types/requests';
import { getTextRules } from '../../../utils/requests/requestRules';
import { Banner, Card, FormChipField, FormTextField } from '../../common';
import { FormPhotoField } from '../../files/FormPhotoField';
import { FormLocationField } from '../../map/FormLocationField';
import { RequestFormLayout, type RequestFormProps } from './RequestFormLayout';

type ProblemValues = CommonRequestValues & {
  category: string;
  text: string;
  location: LocationValue;
};

type ProblemFormProps = RequestFormProps & { type: 'problem' | 'city_problem' };

/** Fills in the selected account's address, until the user types a text or marks a point. */
function useAddressDefault(form: UseFormReturn<ProblemValues>): void {
  const [accountId, { point }] = useWatch({
    control: form.control,
    name: ['billingAccountId', 'location'],
  });
  const address = useOwnAddress(accountId);
  const defaultText = point ? '' : address;
  const previousDefaultText = useRef('');

  useEffect(() => {
    const location = form.getValues('location');
    if (location.text === previousDefaultText.current && location.text !== defaultText) {
      const shouldValidate = form.getFieldState('location').invalid;
      form.setValue('location', { ...location, text: defaultText }, { shouldValidate });
    }
    previousDefaultText.current = defaultText;
  }, [form, defaultText]);
}

/** A problem in a building or in the city. The two differ in their categories. */
export function ProblemForm(props: ProblemFormProps): React.JSX.Element {
  const { t } = useTranslation();
  const { limits, requests: catalog } = useServerConfig();
  const { type, previousRequest } = props;
  const draft = props.failedRequest?.payload;
  const source = draft ?? previousRequest;
  const fields = source?.type === type ? source.fields : undefined;
  const form = useForm<ProblemValues>({
    defaultValues: {
      ...props.commonValues,
      category: fields?.category ?? (previousRequest ? 'other' : ''),
      text: draft?.type === type ? draft.fields.text : '',
      location: { point: source?.location ?? null, text: fields?.place ?? '' },
    },
  });
  useAddressDefault(form);

  function toRequestInput({ category, text, location }: ProblemValues): RequestInput {
    // The field offers only the categories of `type`, which the compiler cannot correlate.
    return {
      type,
      fields: { category, text: text.trim(), place: location.text.trim() || null },
      location: location.point,
      followUpOfId: previousRequest?.id ?? draft?.followUpOfId,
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
      {previousRequest && (
        <Banner
          icon={RotateCcw}
          tone="info"
          message={t('requests.followUp.hint', { number: previousRequest.number })}
        />
      )}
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
          placeholder={t(
            previousRequest
              ? 'requests.followUp.placeholder'
              : 'requestForms.problem.textPlaceholder',
          )}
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
