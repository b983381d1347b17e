import Megaphone from 'lucide-react-native/icons/megaphone';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import {
  Button,
  IconButton,
  RemoveButton,
  ScreenFallback,
  ScreenHeader,
  ScreenLayout,
  UnavailableScreen,
} from '../../components/common';
import { BillingAccountList } from '../../components/memberships/BillingAccountList';
import { useCurrentUser } from '../../hooks/auth/useCurrentUser';
import { useClass, useDeleteClass } from '../../hooks/memberships/useClasses';
import type { ScreenProps } from '../../types/navigation';
import { describeClass } from '../../utils/memberships/classes';
import { isManager, isStaff } from '../../utils/memberships/memberships';
import { closeScreen } from '../../utils/navigation';
import { showToast } from '../../utils/toasts';

export function ClassDetailScreen({
  route,
  navigation,
}: ScreenProps<'ClassDetail'>): React.JSX.Element {
  const { t } = useTranslation();
  const { classId } = route.params;
  const user = useCurrentUser();
  const canEdit = isManager(user, 'school');
  const classQuery = useClass(classId);
  const deleteClass = useDeleteClass(classId);

  async function removeClass(): Promise<void> {
    await deleteClass.mutateAsync();
    showToast(t('classes.remove.done'));
    closeScreen(navigation);
  }

  if (!isStaff(user, 'school')) {
    return <UnavailableScreen title={t('accounts.class')} />;
  }
  if (!classQuery.data) {
    return <ScreenFallback title={t('accounts.class')} query={classQuery} />;
  }
  const { name, studentCount } = classQuery.data;

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title={name}
          subtitle={describeClass(classQuery.data)}
          action={
            canEdit && (
              <>
                <IconButton
                  icon={Pencil}
                  label={t('classes.edit')}
                  onPress={() => navigation.navigate('EditClass', { classId })}
                />
                {studentCount === 0 && (
                  <RemoveButton
                    label={t('classes.remove.action')}
                    dialog={{
                      title: t('classes.remove.title', { name }),
                      message: t('classes.remove.message'),
                      confirmLabel: t('classes.remove.confirm'),
                    }}
                    onRemove={removeClass}
                  />
                )}
              </>
            )
          }
        />
      }
      footer={
        studentCount > 0 && (
          <Button
            variant="secondary"
            icon={Megaphone}
            label={t('news.newAnnouncement')}
            onPress={() =>
              navigation.navigate('NewNewsItem', { section: 'school', classId, className: name })
            }
          />
        )
      }
      isScrollable={false}
    >
      <BillingAccountList
        filter={{ section: 'school', classId }}
        emptyMessage={t('classes.noStudentsMessage')}
      />
    </ScreenLayout>
  );
}
