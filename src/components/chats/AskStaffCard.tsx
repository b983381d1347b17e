import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { useDraft } from '../../hooks/chats/useDraft';
import type { Section } from '../../types/api';
import { getStaffTarget } from '../../utils/chats/threadAddress';
import { MenuCard } from '../common';

type AskStaffCardProps = { section: Section; title: string; draftText: string };

/** Opens the thread with the section's staff, with `draftText` added to its composer. */
export function AskStaffCard({ section, title, draftText }: AskStaffCardProps): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const target = getStaffTarget(section);
  const draft = useDraft(target);

  function openThread(): void {
    draft.appendText(draftText);
    navigation.navigate('Thread', target);
  }

  const subtitle = t(`invoices.askHint.${target.kind}`);
  return <MenuCard items={[{ icon: MessageCircle, title, subtitle, onPress: openThread }]} />;
}
