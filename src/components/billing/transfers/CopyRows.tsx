import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { spacing } from '../../../config/theme';
import { usePlatform } from '../../../platform/PlatformContext';
import type { TransferValue } from '../../../utils/billing/transfers';
import { joinDetails } from '../../../utils/text';
import { AppText, Divider, IconButton } from '../../common';

type CopyRowsProps = { values: TransferValue[] };

/** The last copied value stays marked, so that a payer who returns from the banking app can continue. */
export function CopyRows({ values }: CopyRowsProps): React.JSX.Element {
  const { t } = useTranslation();
  const { clipboard } = usePlatform();
  const [lastCopiedText, setLastCopiedText] = useState<string>();

  function copyText(text: string): void {
    clipboard.copyText(text);
    setLastCopiedText(text);
    AccessibilityInfo.announceForAccessibility(t('transfers.copied'));
  }

  function renderRow({ label, text, copiedText }: TransferValue): React.JSX.Element {
    const isCopied = copiedText === lastCopiedText;
    return (
      <View style={styles.row}>
        <View style={styles.text}>
          <AppText variant="caption" color={isCopied ? 'success' : 'mutedText'}>
            {isCopied ? joinDetails(label, t('transfers.copied')) : label}
          </AppText>
          <AppText selectable variant="cardTitle">
            {text}
          </AppText>
        </View>
        <IconButton
          icon={isCopied ? Check : Copy}
          label={t('transfers.copy', { label })}
          onPress={() => copyText(copiedText)}
        />
      </View>
    );
  }

  return (
    <View>
      {values.map((value, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {renderRow(value)}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.sm },
  text: { flex: 1, gap: 2, paddingVertical: spacing.xs },
});
