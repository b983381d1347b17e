import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { LabelledValue } from '../../types/forms';
import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { DetailRow } from './DetailRow';
import { Overline } from './Overline';

type RemoteChangesProps = { changes: LabelledValue[] };

/** Opens a sheet for each new list of `changes`, and leaves a button that opens it again. */
export function RemoteChanges({ changes }: RemoteChangesProps): React.JSX.Element {
  const { t } = useTranslation();
  const [dismissedChanges, setDismissedChanges] = useState<LabelledValue[] | null>(null);
  const dismissSheet = (): void => setDismissedChanges(changes);

  return (
    <>
      <Button
        variant="secondary"
        label={t('remoteChanges.show')}
        onPress={() => setDismissedChanges(null)}
      />
      <BottomSheet
        isVisible={changes !== dismissedChanges}
        title={t('remoteChanges.title')}
        footer={<Button label={t('remoteChanges.review')} onPress={dismissSheet} />}
        onDismiss={dismissSheet}
      >
        <AppText color="mutedText">{t('remoteChanges.message')}</AppText>
        <Overline>{t('remoteChanges.heading')}</Overline>
        {changes.map(({ label, value }) => (
          <DetailRow key={label} label={label} value={value || t('remoteChanges.removed')} />
        ))}
      </BottomSheet>
    </>
  );
}
