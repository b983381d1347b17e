import articles from './articles.json';
import auth from './auth.json';
import billing from './billing.json';
import chats from './chats.json';
import columns from './columns.json';
import common from './common.json';
import contracts from './contracts.json';
import device from './device.json';
import documents from './documents.json';
import events from './events.json';
import guests from './guests.json';
import home from './home.json';
import imports from './imports.json';
import invoices from './invoices.json';
import listings from './listings.json';
import map from './map.json';
import memberships from './memberships.json';
import news from './news.json';
import notifications from './notifications.json';
import photos from './photos.json';
import queue from './queue.json';
import requestForms from './requestForms.json';
import requests from './requests.json';
import rooms from './rooms.json';
import settings from './settings.json';
import staff from './staff.json';
import threads from './threads.json';

export const translationBundles = [
  articles,
  auth,
  billing,
  chats,
  columns,
  common,
  contracts,
  device,
  documents,
  events,
  guests,
  home,
  imports,
  invoices,
  listings,
  map,
  memberships,
  news,
  notifications,
  photos,
  queue,
  requestForms,
  requests,
  rooms,
  settings,
  staff,
  threads,
];

export type Translations = typeof articles &
  typeof auth &
  typeof billing &
  typeof chats &
  typeof columns &
  typeof common &
  typeof contracts &
  typeof device &
  typeof documents &
  typeof events &
  typeof guests &
  typeof home &
  typeof imports &
  typeof invoices &
  typeof listings &
  typeof map &
  typeof memberships &
  typeof news &
  typeof notifications &
  typeof photos &
  typeof queue &
  typeof requestForms &
  typeof requests &
  typeof rooms &
  typeof settings &
  typeof staff &
  typeof threads;
