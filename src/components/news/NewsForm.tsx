import Info from 'lucide-react-native/icons/info';
import { FormProvider, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { useRecordForm } from '../../hooks/common/useRecordForm';
import { useServerConfig } from '../../hooks/common/useServerConfig';
import type { LabelledValue } from '../../types/forms';
import type { NewsItem, NewsKind, NewsSection, NewsText } from '../../types/news';
import { Banner, Card, FormLayout, OptionRow, ScreenHeader, TitleAndBodyFields } from '../common';
import { NEWS_KINDS } from './newsAppearance';

type NewsFormValues = NewsText & { kind: NewsKind };

type NewsFormProps = {
  section: NewsSection;
  /** Undefined for a new item. */
  item?: NewsItem;
  remoteChanges?: LabelledValue[];
  onSubmit: (values: NewsFormValues) => Promise<unknown>;
};

export function NewsForm({
  section,
  item,
  remoteChanges,
  onSubmit,
}: NewsFormProps): React.JSX.Element {
  const { t } = useTranslation();
  const { limits } = useServerConfig();
  const form = useRecordForm<NewsFormValues>({
    kind: item?.kind ?? 'news',
    title: item?.title ?? '',
    body: item?.body ?? '',
  });
  const { field: kindField } = useController({ control: form.control, name: 'kind' });

  return (
    <FormLayout
      form={form}
      header={
        <ScreenHeader
          title={t(item ? 'news.edit' : 'news.new')}
          subtitle={t(`news.sections.${section}`)}
        />
      }
      remoteChanges={remoteChanges}
      submitLabel={item ? t('common.save') : t(`news.kinds.${kindField.value}.publish`)}
      onSubmit={onSubmit}
    >
      {!item && (
        <Card style={styles.kindCard}>
          <View role="radiogroup" aria-label={t('news.kind')}>
            {NEWS_KINDS.map(kind => (
              <OptionRow
                key={kind}
                role="radio"
                title={t(`news.kinds.${kind}.title`)}
                subtitle={t(`news.kinds.${kind}.hint`, {
                  audience: t(`news.audiences.${section}`),
                })}
                isSelected={kind === kindField.value}
                onPress={() => kindField.onChange(kind)}
              />
            ))}
          </View>
        </Card>
      )}
      {item?.kind === 'announcement' && (
        <Banner icon={Info} tone="neutral" message={t('news.editHint')} />
      )}
      <FormProvider {...form}>
        <TitleAndBodyFields
          titleLabel={t('news.headline')}
          titleMaxLength={limits.newsTitleMaxLength}
          bodyMaxLength={limits.newsBodyMaxLength}
        />
      </FormProvider>
    </FormLayout>
  );
}

const styles = StyleSheet.create({
  kindCard: { paddingVertical: spacing.xs },
});
