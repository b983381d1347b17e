import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import type { ImportRowError, ImportTarget } from '../../types/imports';
import { getRowErrorMessage } from '../../utils/imports/imports';
import { AppText } from '../common';

type RowErrorItemProps = { error: ImportRowError; section: ImportTarget['section'] };

export function RowErrorItem({ error, section }: RowErrorItemProps): React.JSX.Element {
  const { t } = useTranslation();
  const { rowNumber, cell } = error;

  return (
    <View accessible style={styles.item}>
      <AppText variant="cardTitle">
        {cell
          ? t('imports.cellPosition', { rowNumber, columnLetter: cell.columnLetter })
          : t('imports.rowPosition', { rowNumber })}
      </AppText>
      {cell && (
        <AppText variant="caption" color="mutedText">
          {cell.text ? t('imports.cellContent', cell) : cell.header}
        </AppText>
      )}
      <AppText variant="captionMedium" color="danger">
        {getRowErrorMessage(error, section)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { gap: spacing.xs },
});
