import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { AppText, MenuCard } from '../common';

type ExecutorToolsProps = {
  onJobsPress: () => void;
  onPassCheckPress: () => void;
};

export function ExecutorTools({
  onJobsPress,
  onPassCheckPress,
}: ExecutorToolsProps): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <>
      <AppText role="heading" variant="heading">
        {t('home.work')}
      </AppText>
      <MenuCard
        items={[
          {
            icon: ClipboardCheck,
            title: t('home.myJobs'),
            subtitle: t('home.myJobsHint'),
            onPress: onJobsPress,
          },
          {
            icon: ShieldCheck,
            tone: 'success',
            title: t('home.checkPass'),
            subtitle: t('home.checkPassHint'),
            onPress: onPassCheckPress,
          },
        ]}
      />
    </>
  );
}
