import { useTranslation } from 'react-i18next';
import { ChipGroup, ScreenHeader, ScreenLayout } from '../../components/common';
import { NewsList } from '../../components/news/NewsList';
import { useSessionUser } from '../../hooks/auth/useSessionUser';
import type { ScreenProps } from '../../types/navigation';
import { getNewsSections } from '../../utils/news/news';

export function NewsScreen({ route, navigation }: ScreenProps<'News'>): React.JSX.Element {
  const { t } = useTranslation();
  const sections = getNewsSections(useSessionUser());
  const selectedSection = sections.find(section => section === route.params?.section);
  const hasSeveralSections = sections.length > 1;

  return (
    <ScreenLayout
      header={<ScreenHeader title={t(hasSeveralSections ? 'news.title' : 'news.cityNews')} />}
      isScrollable={false}
    >
      <NewsList
        filter={{ section: selectedSection && [selectedSection] }}
        header={
          hasSeveralSections && (
            <ChipGroup
              label={t('news.source')}
              options={[
                { value: undefined, label: t('common.all') },
                ...sections.map(section => ({
                  value: section,
                  label: t(`news.sections.${section}`),
                })),
              ]}
              value={selectedSection}
              onChange={section => navigation.setParams({ section })}
            />
          )
        }
      />
    </ScreenLayout>
  );
}
