-- Up Migration

-- A month's debts are today's, corrected by the allocations and voids that took effect later.
CREATE INDEX allocations_section_index ON allocations (section, effective_on) INCLUDE (invoice_id, amount)
  WHERE purpose = 'invoice';
CREATE INDEX account_entries_void_index ON account_entries (section, effective_on) WHERE kind = 'void';

-- A section without tax then reads no invoice for its tax totals.
CREATE INDEX invoices_taxed_index ON invoices (id) WHERE taxes IS NOT NULL;
