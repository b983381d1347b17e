import { useTranslation } from 'react-i18next';
import { listDecimalReadings } from '../../../utils/billing/typedDecimals';
import { AppText, Button, ButtonRow } from '../../common';

type DecimalReadingsProps = { text: string; onSelect: (reading: string) => void };

/** Asks which number an ambiguous `text` means. Renders nothing for any other text. */
export function DecimalReadings({
  text,
  onSelect,
}: DecimalReadingsProps): React.JSX.Element | null {
  const { t } = useTranslation();
  const readings = listDecimalReadings(text);
  if (readings.length === 0) {
    return null;
  }
  return (
    <>
      <AppText variant="captionMedium" color="warning">
        {t('billing.lines.whichNumber', { text: text.trim() })}
      </AppText>
      <ButtonRow>
        {readings.map(reading => (
          <Button
            key={reading}
            variant="secondary"
            label={reading}
            onPress={() => onSelect(reading)}
          />
        ))}
      </ButtonRow>
    </>
  );
}
