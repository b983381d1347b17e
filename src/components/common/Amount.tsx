import { StyleSheet } from 'react-native';
import { formatAmount } from '../../utils/money';
import { AppText, type AppTextProps } from './AppText';

type AmountProps = Pick<AppTextProps, 'variant' | 'color' | 'align'> & {
  amount: string;
  currency: string;
};

/** An amount never wraps: it shrinks when its line is too narrow. */
export function Amount({ amount, currency, ...textProps }: AmountProps): React.JSX.Element {
  return (
    <AppText numberOfLines={1} adjustsFontSizeToFit style={styles.amount} {...textProps}>
      {formatAmount(amount, currency)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  amount: { flexShrink: 0, fontVariant: ['tabular-nums'] },
});
