import { useTranslation } from 'react-i18next';
import { useCalendar } from '../../hooks/common/useCalendar';
import type { Import } from '../../types/imports';
import { joinDetails } from '../../utils/text';
import { MenuCard, Overline } from '../common';
import { IMPORT_APPEARANCE } from './importAppearance';

type RecentImportsProps = {
  imports: Import[];
  onSelect: (importId: string) => void;
};

export function RecentImports({ imports, onSelect }: RecentImportsProps): React.JSX.Element | null {
  const { t } = useTranslation();
  const calendar = useCalendar();

  if (imports.length === 0) {
    return null;
  }
  return (
    <>
      <Overline>{t('imports.recent')}</Overline>
      <MenuCard
        items={imports.map(({ id, status, fileName, createdAt }) => ({
          ...IMPORT_APPEARANCE[status],
          title: fileName,
          subtitle: joinDetails(
            t(`imports.statuses.${status}`),
            calendar.formatDateTime(createdAt),
          ),
          onPress: () => onSelect(id),
        }))}
      />
    </>
  );
}
