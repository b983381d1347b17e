import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { closeScreen } from '../../utils/navigation';
import { showToast } from '../../utils/toasts';
import { IconButton } from './IconButton';
import { RemoveButton } from './RemoveButton';

type RecordActionsProps = {
  /** The locale bundle that holds the labels. */
  resource: 'articles' | 'contracts' | 'events' | 'news' | 'properties';
  /** Replaces the bundle's `removeDialog.message`. */
  removeMessage?: string;
  onEdit: () => void;
  onRemove: () => Promise<unknown>;
};

/** The Edit and Remove actions in the header of a record's screen. A removal closes the screen. */
export function RecordActions({
  resource,
  removeMessage,
  onEdit,
  onRemove,
}: RecordActionsProps): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();

  async function removeRecord(): Promise<void> {
    await onRemove();
    showToast(t(`${resource}.removed`));
    closeScreen(navigation);
  }

  return (
    <>
      <IconButton icon={Pencil} label={t(`${resource}.edit`)} onPress={onEdit} />
      <RemoveButton
        label={t(`${resource}.remove`)}
        dialog={{
          title: t(`${resource}.removeDialog.title`),
          message: removeMessage ?? t(`${resource}.removeDialog.message`),
          confirmLabel: t(`${resource}.removeDialog.confirm`),
        }}
        onRemove={removeRecord}
      />
    </>
  );
}
