import { useTranslation } from 'react-i18next';
import { SECTION_APPEARANCE } from '../../config/sections';
import type { BillingAccount } from '../../types/memberships';
import { formatReference } from '../../utils/billing/transfers';
import { getAccountKind } from '../../utils/memberships/memberships';
import { Card, DetailRow, Divider, IconTile, ListRow } from '../common';
import { RejectedAddressBanner } from './RejectedAddressBanner';

type BillingAccountSummaryProps = { account: BillingAccount };

export function BillingAccountSummary({ account }: BillingAccountSummaryProps): React.JSX.Element {
  const { t } = useTranslation();
  const kind = getAccountKind(account.section);
  return (
    <>
      <RejectedAddressBanner section={account.section} billingAccountId={account.id} />
      <Card>
        <ListRow
          leading={<IconTile {...SECTION_APPEARANCE[account.section]} />}
          title={account.name}
          subtitle={t(`sections.${account.section}`)}
        />
        <Divider />
        <DetailRow label={t(`accounts.${kind}.externalId`)} value={account.externalId} />
        <DetailRow label={t('accounts.class')} value={account.className} />
        <DetailRow label={t('properties.property')} value={account.propertyLabel} />
        {/* An account that release 0.1 cached has neither field. */}
        <DetailRow label={t('billingAddresses.address')} value={account.billingAddress ?? null} />
        <DetailRow label={t('billingAddresses.taxId')} value={account.taxId ?? null} />
        {account.transferReference !== undefined && (
          <DetailRow
            label={t('transfers.accountReference')}
            value={formatReference(account.transferReference)}
          />
        )}
        {account.contactEmails.map(email => (
          <DetailRow key={email} label={t('members.email')} value={email} />
        ))}
      </Card>
    </>
  );
}
