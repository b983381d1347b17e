import auth from './auth.json';
import common from './common.json';
import home from './home.json';
import invoices from './invoices.json';
import settings from './settings.json';

export const translationBundles = [auth, common, home, invoices, settings];

export type Translations = typeof auth &
  typeof common &
  typeof home &
  typeof invoices &
  typeof settings;
