import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import type { RequestDetail } from '../../types/requests';
import { Card, Divider, IconButton, IconTile, ListRow } from '../common';
import { RequestComment } from './RequestComment';

type StaffNotesProps = { request: RequestDetail };

/** Renders nothing without notes. The first is added from the request's options. */
export function StaffNotes({ request }: StaffNotesProps): React.JSX.Element | null {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (request.notes.length === 0) {
    return null;
  }
  return (
    <Card>
      <ListRow
        leading={<IconTile icon={Lock} tone="warning" />}
        title={t('requests.note.listTitle')}
        subtitle={t('requests.note.listHint')}
        trailing={
          <IconButton
            icon={Plus}
            label={t('requests.note.title')}
            onPress={() => navigation.navigate('AddStaffNote', { requestId: request.id })}
          />
        }
      />
      {request.notes.map(note => (
        <Fragment key={note.id}>
          <Divider />
          <RequestComment comment={note} />
        </Fragment>
      ))}
    </Card>
  );
}
