import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { REQUEST_TYPE_APPEARANCE } from '../../config/requestTypes';
import { useRequestTypes } from '../../hooks/requests/useRequestTypes';
import type { Section } from '../../types/api';
import { MenuCard } from '../common';

type RequestTypeMenuProps = { section: Section };

/** The request types of `section`. Each row opens its form. */
export function RequestTypeMenu({ section }: RequestTypeMenuProps): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const types = useRequestTypes(section);

  return (
    <MenuCard
      items={types.map(type => ({
        ...REQUEST_TYPE_APPEARANCE[type],
        title: t(`requests.types.${type}`),
        subtitle: t(`requestForms.types.${type}.hint`),
        onPress: () => navigation.navigate('RequestForm', { section, type }),
      }))}
    />
  );
}
