import auth from './auth.json';
import billing from './billing.json';
import common from './common.json';
import guests from './guests.json';
import home from './home.json';
import imports from './imports.json';
import invoices from './invoices.json';
import map from './map.json';
import memberships from './memberships.json';
import notifications from './notifications.json';
import photos from './photos.json';
import queue from './queue.json';
import requestForms from './requestForms.json';
import requests from './requests.json';
import settings from './settings.json';
import staff from './staff.json';

export const translationBundles = [
  auth,
  billing,
  common,
  guests,
  home,
  imports,
  invoices,
  map,
  memberships,
  notifications,
  photos,
  queue,
  requestForms,
  requests,
  settings,
  staff,
];

export type Translations = typeof auth &
  typeof billing &
  typeof common &
  typeof guests &
  typeof home &
  typeof imports &
  typeof invoices &
  typeof map &
  typeof memberships &
  typeof notifications &
  typeof photos &
  typeof queue &
  typeof requestForms &
  typeof requests &
  typeof settings &
  typeof staff;
