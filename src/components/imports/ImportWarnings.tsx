import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import type { ImportOmissions, ImportReport } from '../../types/imports';
import { joinNames } from '../../utils/text';
import { Banner } from '../common';

const MAX_LISTED_NAME_COUNT = 12;

const LIST_BANNERS = [
  { name: 'changedAmountRowNumbers', icon: TriangleAlert, tone: 'warning' },
  { name: 'renamedRowNumbers', icon: TriangleAlert, tone: 'warning' },
  { name: 'sheetNames', icon: TriangleAlert, tone: 'warning' },
  { name: 'headers', icon: Info, tone: 'info' },
  { name: 'rowNumbers', icon: Info, tone: 'info' },
] as const;

type ImportWarningsProps = { omissions: ImportOmissions; report: ImportReport };

export function ImportWarnings({ omissions, report }: ImportWarningsProps): React.JSX.Element {
  const { t } = useTranslation();
  const { pastDueCount, changedAmountRowNumbers, renamedRowNumbers } = report;
  const lists = { ...omissions, changedAmountRowNumbers, renamedRowNumbers };

  function formatNames(names: (string | number)[]): string {
    const listedNames = names.slice(0, MAX_LISTED_NAME_COUNT).map(String);
    const count = names.length - listedNames.length;
    return joinNames(count > 0 ? [...listedNames, t('imports.more', { count })] : listedNames);
  }

  return (
    <>
      {pastDueCount > 0 && (
        <Banner
          icon={TriangleAlert}
          tone="warning"
          message={t('imports.pastDue', { count: pastDueCount })}
        />
      )}
      {omissions.filteredRowCount !== undefined && (
        <Banner
          icon={Info}
          tone="info"
          message={t('imports.filteredRows', { count: omissions.filteredRowCount })}
        />
      )}
      {LIST_BANNERS.filter(({ name }) => lists[name].length > 0).map(({ name, icon, tone }) => (
        <Banner
          key={name}
          icon={icon}
          tone={tone}
          message={t(`imports.warnings.${name}`, {
            count: lists[name].length,
            names: formatNames(lists[name]),
          })}
        />
      ))}
    </>
  );
}
