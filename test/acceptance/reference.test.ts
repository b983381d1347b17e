import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { fillField, pressButton, pressControl, renderApp } from '../support/renderApp';
import { callFactory } from '../support/testServer';

async function renderAsCityStaff(path) {
  const staff = await callFactory('createMember', { section: 'city', role: 'staff' });
  await renderApp({ user: staff, initialUrl: `quadra://${path}` });
}

it('shows a guest only the articles that match an unaccented prefix', async () => {
  const uniqueWord = randomUUID().slice(0, 8);
  const article = await callFactory('createArticle', { title: `Crêperie ${uniqueWord}` });
  await renderApp({ guest: {} });
  await pressButton('Reference');
  await fillField('Search articles', `bakery ${uniqueWord}`);
  await screen.findByText('Nothing found');

  await fillField('Search articles', `CREP ${uniqueWord}`);

  expect(await screen.findByRole('button', { name: article.title })).toBeOnTheScreen();
});

it('dials a phone number in an article', async () => {
  const article = await callFactory('createArticle', { body: 'Book on +49 30 23125 400.' });
  const platform = await renderApp({ guest: {}, initialUrl: `quadra://articles/${article.id}` });

  await pressControl('link', '+49 30 23125 400');

  expect(platform.links.openedUrls).toEqual(['tel:+493023125400']);
});

it('lists a new article under its topic', async () => {
  const topic = `Health ${randomUUID().slice(0, 8)}`;
  await renderAsCityStaff('staff/city/articles');
  await pressButton('New article');

  await fillField('Topic', topic);
  await fillField('Title', 'Clinic');
  await fillField('Text', 'Open on weekdays.');
  await pressButton('Publish');

  expect(await screen.findByRole('heading', { name: topic })).toBeOnTheScreen();
});

it('asks before it discards an edit', async () => {
  const article = await callFactory('createArticle');
  await renderAsCityStaff(`articles/${article.id}/edit`);
  await fillField('Text', 'It runs every five minutes.');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('shows the staff of another section no edit form', async () => {
  const article = await callFactory('createArticle');
  const staff = await callFactory('createMember', { section: 'school', role: 'staff' });

  await renderApp({ user: staff, initialUrl: `quadra://articles/${article.id}/edit` });

  expect(await screen.findByText('This isn’t available to you')).toBeOnTheScreen();
});
