import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/common';
import { RemoveButton } from '../../components/common/RemoveButton';
import { showToast } from '../../utils/toasts';

type RecordActionsProps = {
  resource: 'contracts' | 'properties';
  onEdit: () => void;
  onRemove: () => Promise<void>;
};

/** A manager's header actions on a contract or a property. A removal closes the screen. */
export function RecordActions({
  resource,
  onEdit,
  onRemove,
}: RecordActionsProps): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();

  async function removeRecord(): Promise<void> {
    await onRemove();
    showToast(t(`${resource}.removed`));
    navigation.goBack();
  }

  return (
    <>
      <IconButton icon={Pencil} label={t(`${resource}.edit`)} onPress={onEdit} />
      <RemoveButton
        label={t(`${resource}.remove`)}
        dialog={{
          title: t(`${resource}.removeDialog.title`),
          message: t(`${resource}.removeDialog.message`),
          confirmLabel: t(`${resource}.removeDialog.confirm`),
        }}
        onRemove={removeRecord}
      />
    </>
  );
}
