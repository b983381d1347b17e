import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, Overline, ScreenHeader, ScreenLayout } from '../../components/common';
import { RequestTypeMenu } from '../../components/requests/RequestTypeMenu';
import { useRequestSections } from '../../hooks/requests/useRequestSections';
import type { ScreenProps } from '../../types/navigation';

export function NewRequestScreen({ navigation }: ScreenProps<'NewRequest'>): React.JSX.Element {
  const { t } = useTranslation();
  const sections = useRequestSections();
  const isCityOnly = sections.every(section => section === 'city');

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title={t('requestForms.newRequest')}
          subtitle={t('requestForms.chooseType')}
        />
      }
    >
      {sections.map(section => (
        <Fragment key={section}>
          <Overline>{t(`sections.${section}`)}</Overline>
          <RequestTypeMenu section={section} />
        </Fragment>
      ))}
      {isCityOnly && (
        <>
          <AppText variant="caption" color="mutedText" align="center">
            {t('requestForms.cityOnly')}
          </AppText>
          <Button
            variant="text"
            label={t('home.enterInvitation')}
            onPress={() => navigation.navigate('Memberships')}
          />
        </>
      )}
    </ScreenLayout>
  );
}
