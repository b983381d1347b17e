import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CATEGORY_APPEARANCE } from '../../config/notificationCategories';
import type { NotificationPreference, PreferenceChange } from '../../types/notifications';
import { Card, Divider, IconTile, ListRow, SwitchRow } from '../common';

type PreferenceCardProps = {
  preference: NotificationPreference;
  hasEmailToggle: boolean;
  onChange: (change: PreferenceChange) => void;
};

export function PreferenceCard({
  preference: { category, isAlertEnabled, isEmailEnabled },
  hasEmailToggle,
  onChange,
}: PreferenceCardProps): React.JSX.Element {
  const { t } = useTranslation();
  const title = t(`notificationCategories.${category}.title`);

  return (
    <Card>
      <ListRow
        leading={<IconTile {...CATEGORY_APPEARANCE[category]} />}
        title={title}
        subtitle={t(`notificationCategories.${category}.description`)}
      />
      <Divider />
      <View>
        <SwitchRow
          title={t('notificationSettings.alerts')}
          subtitle={t('notificationSettings.alertsHint')}
          label={t('notificationSettings.alertsFor', { title })}
          isOn={isAlertEnabled}
          onChange={isEnabled => onChange({ category, field: 'isAlertEnabled', isEnabled })}
        />
        {hasEmailToggle && (
          <SwitchRow
            title={t('notificationSettings.email')}
            subtitle={t(`notificationCategories.${category}.emailHint`)}
            label={t('notificationSettings.emailFor', { title })}
            isOn={isEmailEnabled}
            onChange={isEnabled => onChange({ category, field: 'isEmailEnabled', isEnabled })}
          />
        )}
      </View>
    </Card>
  );
}
