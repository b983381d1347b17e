import { getStateFromPath } from '@react-navigation/native';
import i18next from 'i18next';
import '../../config/i18n';
import { NOTIFICATION_KINDS } from '../../config/notificationKinds';
import { LINK_CONFIG } from '../../navigation/linkConfig';
import { describeNotification } from './notifications';

describe.each(Object.keys(NOTIFICATION_KINDS))('the kind %s', kind => {
  it('has a headline', () => {
    expect(i18next.exists(`notificationKinds.${kind}`)).toBe(true);
  });

  it('links to a screen', () => {
    const { path } = describeNotification({ kind, section: 'school', refId: 'record-id' });

    expect(getStateFromPath(path, LINK_CONFIG)).toBeDefined();
  });
});
