import SearchX from 'lucide-react-native/icons/search-x';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRefreshInvoices } from '../../hooks/billing/invoices/useRefreshInvoices';
import { useSearchText } from '../../hooks/common/useSearchText';
import { useOfferStudents } from '../../hooks/offers/useOffers';
import type { Offer, OfferStudent, OfferTotals } from '../../types/offers';
import { appendCount } from '../../utils/text';
import { ChipGroup, EmptyState, PagedList, SearchBox } from '../common';
import { ManagedOfferSummary } from './ManagedOfferSummary';
import { OfferStudentCard } from './OfferStudentCard';
import { OfferStudentSheet } from './OfferStudentSheet';

const STATUS_FILTERS = ['going', 'unanswered', 'unpaid', 'paid', 'declined'] as const;

type OfferStudentListProps = { offer: Offer; totals: OfferTotals };

/** A manager's summary of an offer, above its students. A cancelled offer lists who had signed up. */
export function OfferStudentList({ offer, totals }: OfferStudentListProps): React.JSX.Element {
  const { t } = useTranslation();
  const [selectedFilter, setSelectedFilter] = useState<(typeof STATUS_FILTERS)[number]>();
  const [selectedStudent, setSelectedStudent] = useState<OfferStudent | null>(null);
  const { search, searchBoxProps } = useSearchText();
  const isCancelled = offer.status === 'cancelled';
  const status = isCancelled ? 'withdrawn' : selectedFilter;
  const studentsQuery = useOfferStudents(offer.id, { status, search });
  const refreshInvoices = useRefreshInvoices();
  const filterOptions = STATUS_FILTERS.map(value => ({
    value,
    label: appendCount(t(`offers.filters.${value}`), totals[`${value}Count`]),
  }));

  return (
    <>
      <PagedList
        query={studentsQuery}
        onRefresh={refreshInvoices}
        header={
          <>
            {/* Search results need the summary's space above the keyboard. */}
            {!search && <ManagedOfferSummary offer={offer} totals={totals} />}
            <SearchBox placeholder={t('offers.search')} {...searchBoxProps} />
            {!isCancelled && (
              <ChipGroup
                label={t('invoices.filterByStatus')}
                options={[{ value: undefined, label: t('common.all') }, ...filterOptions]}
                value={selectedFilter}
                onChange={setSelectedFilter}
              />
            )}
          </>
        }
        getGroupTitle={isCancelled ? () => t('offers.formerStudents') : undefined}
        renderItem={student => (
          <OfferStudentCard
            student={student}
            showsStatus={!isCancelled}
            onPress={() => setSelectedStudent(student)}
          />
        )}
        emptyState={
          <EmptyState
            icon={search ? SearchX : UsersRound}
            tone="neutral"
            title={t(search ? 'common.noMatchesTitle' : 'offers.noStudents.title')}
            message={t(search ? 'common.noMatchesMessage' : `offers.noStudents.${status ?? 'all'}`)}
          />
        }
      />
      {selectedStudent && (
        <OfferStudentSheet
          offer={offer}
          student={selectedStudent}
          onDismiss={() => setSelectedStudent(null)}
        />
      )}
    </>
  );
}
