import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useSearchText } from '../../../hooks/common/useSearchText';
import { useTodaysPasses } from '../../../hooks/requests/useGate';
import type { Section } from '../../../types/api';
import type { GatePass } from '../../../types/requests';
import { getVisitorLabel } from '../../../utils/requests/requests';
import { showToast } from '../../../utils/toasts';
import { EmptyState, PagedList, SearchBox } from '../../common';
import { CheckInSheet } from './CheckInSheet';
import { PassLookup } from './PassLookup';
import { VisitorCard } from './VisitorCard';

type VisitorListProps = {
  /** Undefined means every section in which the user works. */
  section: Section | undefined;
};

/** Today's passes. A search that matches none of them is looked up as a code or a plate. */
export function VisitorList({ section }: VisitorListProps): React.JSX.Element {
  const { t } = useTranslation();
  const { search, searchBoxProps } = useSearchText();
  const passesQuery = useTodaysPasses({ section, search });
  const [selectedPass, setSelectedPass] = useState<GatePass | null>(null);

  function getGroupTitle({ checkedInAt }: GatePass): string {
    return t(checkedInAt ? 'passes.gate.checkedIn' : 'passes.gate.expected');
  }

  function selectPass(pass: GatePass): void {
    Keyboard.dismiss();
    setSelectedPass(pass);
  }

  function finishCheckIn(pass: GatePass): void {
    setSelectedPass(null);
    searchBoxProps.onChangeText('');
    showToast(t('passes.gate.checkedInToast', { visitor: getVisitorLabel(pass) }));
  }

  return (
    <>
      <PagedList
        query={passesQuery}
        header={<SearchBox placeholder={t('passes.gate.search')} {...searchBoxProps} />}
        getGroupTitle={search ? undefined : getGroupTitle}
        renderItem={pass => <VisitorCard pass={pass} onPress={() => selectPass(pass)} />}
        emptyState={
          search ? (
            <PassLookup codeOrPlate={search} section={section} />
          ) : (
            <EmptyState
              icon={ShieldCheck}
              title={t('passes.gate.emptyTitle')}
              message={t('passes.gate.emptyMessage')}
            />
          )
        }
      />
      {selectedPass && (
        <CheckInSheet
          pass={selectedPass}
          onCheckIn={() => finishCheckIn(selectedPass)}
          onDismiss={() => setSelectedPass(null)}
        />
      )}
    </>
  );
}
