import { useNavigation } from '@react-navigation/native';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { useTranslation } from 'react-i18next';
import { useClasses } from '../../hooks/memberships/useClasses';
import { Banner, Button } from '../common';

/** A mentor without a class gets an explanation instead. An only class is preselected. */
export function MentorAnnouncementButton(): React.JSX.Element | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: classes } = useClasses();

  if (!classes) {
    return null;
  }
  const [firstClass, ...otherClasses] = classes;
  if (!firstClass) {
    return <Banner icon={Megaphone} tone="info" message={t('news.mentorWithoutClass')} />;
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
