import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { useCalendar } from '../../hooks/common/useCalendar';
import { useServerConfig } from '../../hooks/common/useServerConfig';
import type { ImportQuestion } from '../../types/imports';
import { formatAmount } from '../../utils/money';
import { AppText, Card, ListRow, SelectionMark, Touchable } from '../common';

type FormatQuestionCardProps = {
  question: ImportQuestion;
  isDisabled: boolean;
  onAnswer: (format: ImportQuestion['answer']) => void;
};

export function FormatQuestionCard({
  question,
  isDisabled,
  onAnswer,
}: FormatQuestionCardProps): React.JSX.Element {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const { currency } = useServerConfig();
  const { name, example, options, answer } = question;
  const prompt = t('imports.questions.prompt', { example });

  function formatExampleValue(value: string | null): string {
    if (value === null) {
      return t(`imports.questions.${name}.invalid`);
    }
    return name === 'dateOrder' ? calendar.formatDate(value) : formatAmount(value, currency);
  }

  return (
    <Card title={t(`imports.questions.${name}.title`)}>
      <AppText variant="heading">{prompt}</AppText>
      <View role="radiogroup" aria-label={prompt} style={styles.options}>
        {options.map(({ format, exampleValue, exactValue }) => (
          <Touchable
            key={format}
            role="radio"
            aria-checked={format === answer}
            disabled={isDisabled}
            onPress={() => onAnswer(format)}
          >
            <ListRow
              leading={<SelectionMark shape="radio" isSelected={format === answer} />}
              title={exactValue ?? formatExampleValue(exampleValue)}
              subtitle={t(`imports.questions.formats.${format}`)}
            />
          </Touchable>
        ))}
      </View>
      {answer === undefined && (
        <AppText variant="caption" color="mutedText">
          {t(`imports.questions.${name}.hint`)}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
});
