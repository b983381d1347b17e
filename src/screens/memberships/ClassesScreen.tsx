import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import School from 'lucide-react-native/icons/school';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ButtonRow,
  Card,
  EmptyState,
  Icon,
  IconTile,
  ListRow,
  ScreenHeader,
  ScreenLayout,
  SearchableList,
  UnavailableScreen,
} from '../../components/common';
import { useCurrentUser } from '../../hooks/auth/useCurrentUser';
import { useSearchText } from '../../hooks/common/useSearchText';
import { useClasses } from '../../hooks/memberships/useClasses';
import type { ScreenProps } from '../../types/navigation';
import { describeClass } from '../../utils/memberships/classes';
import { isManager, isStaff } from '../../utils/memberships/memberships';

export function ClassesScreen({ navigation }: ScreenProps<'Classes'>): React.JSX.Element {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const canEdit = isManager(user, 'school');
  const searchText = useSearchText();
  const classesQuery = useClasses({ search: searchText.search });
  const hasNoClasses = !searchText.search && classesQuery.data?.length === 0;

  if (!isStaff(user, 'school')) {
    return <UnavailableScreen title={t('classes.title')} />;
  }
  return (
    <ScreenLayout
      header={<ScreenHeader title={t('classes.title')} subtitle={t('sections.school')} />}
      footer={
        canEdit && (
          <ButtonRow>
            {!hasNoClasses && (
              <Button
                variant="secondary"
                label={t('promotions.title')}
                onPress={() => navigation.navigate('PromoteClasses')}
              />
            )}
            <Button
              icon={Plus}
              label={t('classes.new')}
              onPress={() => navigation.navigate('NewClass')}
            />
          </ButtonRow>
        )
      }
      isScrollable={false}
    >
      <SearchableList
        query={classesQuery}
        searchText={searchText}
        searchPlaceholder={t('classes.search')}
        renderItem={schoolClass => (
          <Card onPress={() => navigation.navigate('ClassDetail', { classId: schoolClass.id })}>
            <ListRow
              isClamped
              leading={<IconTile icon={School} tone="success" />}
              title={schoolClass.name}
              subtitle={describeClass(schoolClass)}
              trailing={<Icon icon={ChevronRight} color="mutedText" size={18} />}
            />
          </Card>
        )}
        emptyState={
          <EmptyState
            icon={School}
            tone="success"
            title={t('classes.emptyTitle')}
            message={t(canEdit ? 'classes.emptyMessageForManager' : 'classes.emptyMessage')}
          />
        }
      />
    </ScreenLayout>
  );
}
