import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../hooks/common/useConfirmation';
import type { ClassPromotionFields, ClassPromotionPlan } from '../../types/memberships';
import {
  getSuggestedChoices,
  listChoiceOptions,
  listMoves,
  listOccupiedClasses,
  previewPromotion,
  type ClassChoices,
} from '../../utils/memberships/promotions';
import { joinDetails } from '../../utils/text';
import { showToast } from '../../utils/toasts';
import {
  AppText,
  Card,
  FormLayout,
  FormSelectField,
  ScreenHeader,
  SummaryCard,
  SwitchRow,
} from '../common';
import { PromotionPreviewSheet } from './PromotionPreviewSheet';
import { RecentPromotionBanner } from './RecentPromotionBanner';

type PromotionValues = { choices: ClassChoices; movesMentors: boolean };

type PromotionFormProps = {
  plan: ClassPromotionPlan;
  onSubmit: (fields: ClassPromotionFields) => Promise<unknown>;
};

export function PromotionForm({
  plan: { classes, lastPromotion },
  onSubmit,
}: PromotionFormProps): React.JSX.Element {
  const { t } = useTranslation();
  const { confirmation, requestConfirmation } = useConfirmation<void>();
  const form = useForm<PromotionValues>({
    defaultValues: { choices: getSuggestedChoices(classes), movesMentors: false },
  });
  const { field: mentorsField } = useController({ control: form.control, name: 'movesMentors' });
  const preview = previewPromotion(classes, useWatch({ control: form.control, name: 'choices' }));

  async function submitValues({ choices, movesMentors }: PromotionValues): Promise<void> {
    const moves = listMoves(classes, choices);
    if (moves.length === 0) {
      showToast(t('promotions.noMoves'), 'danger');
    } else if (await requestConfirmation()) {
      await onSubmit({ moves, movesMentors });
    }
  }

  return (
    <FormLayout
      form={form}
      header={<ScreenHeader title={t('promotions.title')} subtitle={t('promotions.subtitle')} />}
      submitLabel={t('promotions.preview')}
      onSubmit={submitValues}
    >
      <RecentPromotionBanner promotion={lastPromotion} />
      <SummaryCard
        title={t('promotions.movingUp')}
        caption={t('promotions.leaverCount', { count: preview.leavers.studentCount })}
      >
        <AppText variant="display" color="onPrimary">
          {t('classes.studentCount', { count: preview.movedCount })}
        </AppText>
      </SummaryCard>
      <Card title={t('promotions.choicesTitle')}>
        {listOccupiedClasses(classes).map(item => (
          <FormSelectField
            key={item.id}
            control={form.control}
            name={`choices.${item.id}`}
            label={joinDetails(item.name, t('classes.studentCount', { count: item.studentCount }))}
            options={listChoiceOptions(item, classes)}
          />
        ))}
        <AppText variant="caption" color="mutedText">
          {t('promotions.choicesHint')}
        </AppText>
      </Card>
      <Card>
        <SwitchRow
          title={t('promotions.movesMentors')}
          subtitle={t('promotions.movesMentorsHint')}
          isOn={mentorsField.value}
          onChange={mentorsField.onChange}
        />
      </Card>
      {confirmation && (
        <PromotionPreviewSheet
          preview={preview}
          onConfirm={() => confirmation.resolve(true)}
          onDismiss={() => confirmation.resolve(false)}
        >
          <RecentPromotionBanner promotion={lastPromotion} />
        </PromotionPreviewSheet>
      )}
    </FormLayout>
  );
}
