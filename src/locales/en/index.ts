import articles from './articles.json';
import auth from './auth.json';
import bankStatements from './bankStatements.json';
import billing from './billing.json';
import billingDocuments from './billingDocuments.json';
import chats from './chats.json';
import collection from './collection.json';
import common from './common.json';
import contracts from './contracts.json';
import device from './device.json';
import documents from './documents.json';
import events from './events.json';
import files from './files.json';
import guests from './guests.json';
import home from './home.json';
import imports from './imports.json';
import leavers from './leavers.json';
import listings from './listings.json';
import map from './map.json';
import memberships from './memberships.json';
import monthEnd from './monthEnd.json';
import news from './news.json';
import notifications from './notifications.json';
import offers from './offers.json';
import queue from './queue.json';
import rent from './rent.json';
import requests from './requests.json';
import rooms from './rooms.json';
import schedules from './schedules.json';
import staff from './staff.json';
import statements from './statements.json';
import transfers from './transfers.json';
import unjoinedAccounts from './unjoinedAccounts.json';
import users from './users.json';

export const translationBundles = [
  articles,
  auth,
  bankStatements,
  billing,
  billingDocuments,
  chats,
  collection,
  common,
  contracts,
  device,
  documents,
  events,
  files,
  guests,
  home,
  imports,
  leavers,
  listings,
  map,
  memberships,
  monthEnd,
  news,
  notifications,
  offers,
  queue,
  rent,
  requests,
  rooms,
  schedules,
  staff,
  statements,
  transfers,
  unjoinedAccounts,
  users,
];

export type Translations = typeof articles &
  typeof auth &
  typeof bankStatements &
  typeof billing &
  typeof billingDocuments &
  typeof chats &
  typeof collection &
  typeof common &
  typeof contracts &
  typeof device &
  typeof documents &
  typeof events &
  typeof files &
  typeof guests &
  typeof home &
  typeof imports &
  typeof leavers &
  typeof listings &
  typeof map &
  typeof memberships &
  typeof monthEnd &
  typeof news &
  typeof notifications &
  typeof offers &
  typeof queue &
  typeof rent &
  typeof requests &
  typeof rooms &
  typeof schedules &
  typeof staff &
  typeof statements &
  typeof transfers &
  typeof unjoinedAccounts &
  typeof users;
