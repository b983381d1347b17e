import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { MenuCard } from '../../components/common';
import { useDraft } from '../../hooks/threads/useDraft';
import type { InvoiceDetail } from '../../types/invoices';
import { getStaffTarget } from '../../utils/threads/threadAddress';

export function AskAboutInvoiceCard({ invoice }: { invoice: InvoiceDetail }): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const target = getStaffTarget(invoice.section);
  const draft = useDraft(target);

  function openThread(): void {
    draft.appendText(t('invoices.askDraft', { number: invoice.number }));
    navigation.navigate('Thread', target);
  }

  return (
    <MenuCard
      items={[
        {
          icon: MessageCircle,
          title: t('invoices.ask'),
          subtitle: t(`invoices.askHint.${target.kind}`),
          onPress: openThread,
        },
      ]}
    />
  );
}
