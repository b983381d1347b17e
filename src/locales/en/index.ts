import auth from './auth.json';
import billing from './billing.json';
import common from './common.json';
import home from './home.json';
import imports from './imports.json';
import invoices from './invoices.json';
import memberships from './memberships.json';
import notifications from './notifications.json';
import settings from './settings.json';
import staff from './staff.json';

export const translationBundles = [
  auth,
  billing,
  common,
  home,
  imports,
  invoices,
  memberships,
  notifications,
  settings,
  staff,
];

export type Translations = typeof auth &
  typeof billing &
  typeof common &
  typeof home &
  typeof imports &
  typeof invoices &
  typeof memberships &
  typeof notifications &
  typeof settings &
  typeof staff;
