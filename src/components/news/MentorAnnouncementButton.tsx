import { useNavigation } from '@react-navigation/native';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { useTranslation } from 'react-i18next';
import { useClasses } from '../../hooks/memberships/useClasses';
import { Button } from '../common';

/** Omitted for a mentor without a class. An only class is preselected. */
export function MentorAnnouncementButton(): React.JSX.Element | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [firstClass, ...otherClasses] = useClasses().data ?? [];

  if (!firstClass) {
    return null;
  }
  const selection =
    otherClasses.length === 0 ? { classId: firstClass.id, className: firstClass.name } : {};
  return (
    <Button
      icon={Megaphone}
      label={t('news.newAnnouncement')}
      onPress={() => navigation.navigate('NewNewsItem', { section: 'school', ...selection })}
    />
  );
}
