-- Up Migration

-- The subject of the account's transfer reference. It always has eight digits, so that digits after
-- it in a transfer's text cannot be read as part of it.
ALTER TABLE billing_accounts
  ADD COLUMN account_number integer NOT NULL UNIQUE
  GENERATED ALWAYS AS IDENTITY (MINVALUE 10000001 MAXVALUE 99999999);
