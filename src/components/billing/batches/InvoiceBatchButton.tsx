import { useNavigation } from '@react-navigation/native';
import Layers from 'lucide-react-native/icons/layers';
import { useTranslation } from 'react-i18next';
import { Button } from '../../common';

type InvoiceBatchButtonProps = { batchId: string };

export function InvoiceBatchButton({ batchId }: InvoiceBatchButtonProps): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      variant="text"
      icon={Layers}
      label={t('billing.batches.open')}
      onPress={() => navigation.navigate('InvoiceBatch', { batchId })}
    />
  );
}
