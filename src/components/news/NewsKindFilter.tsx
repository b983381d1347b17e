import { useTranslation } from 'react-i18next';
import type { NewsKind } from '../../types/news';
import { ChipGroup } from '../common';
import { NEWS_KINDS } from './newsAppearance';

type NewsKindFilterProps = {
  value: NewsKind | undefined;
  onChange: (kind: NewsKind | undefined) => void;
};

export function NewsKindFilter({ value, onChange }: NewsKindFilterProps): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <ChipGroup
      label={t('news.kind')}
      options={[
        { value: undefined, label: t('common.all') },
        ...NEWS_KINDS.map(kind => ({ value: kind, label: t(`news.kinds.${kind}.filter`) })),
      ]}
      value={value}
      onChange={onChange}
    />
  );
}
