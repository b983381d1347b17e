import { screen } from '@testing-library/react-native';
import { waitUntilElementCount } from '../support/elementCount';
import { chooseFile, INVOICE_HEADER, renderImport } from '../support/imports';
import { pressButton, pressControl } from '../support/renderApp';
import { callFactory } from '../support/testServer';

async function chooseInvoiceFile(header, lastCells = '85,50') {
  const { externalId } = await callFactory('createBillingAccount');
  await chooseFile(await renderImport(), `${header}\n${externalId};Trip;2099-03-24;${lastCells}`);
}

it('imports a file with German headers after one confirmation', async () => {
  await chooseInvoiceFile('Schülernummer;Betreff;Fällig am;Betrag');

  await pressButton('Use these columns');
  await pressButton('Issue 1 invoice');

  expect(await screen.findByText('Import complete')).toBeOnTheScreen();
});

it('requires a choice for a missing column', async () => {
  await chooseInvoiceFile('Oppilas;Title;Due date;Price');

  await pressButton('Use these columns');

  expect(await screen.findByText('Choose a column.')).toBeOnTheScreen();
});

it('previews the column that the manager chooses of two that compete', async () => {
  await chooseInvoiceFile(`${INVOICE_HEADER};Fee`, '85,50;20');

  await pressButton('Price: Choose');
  await pressControl('radio', /^Fee \(E\)/);
  await pressButton('Use these columns');

  await waitUntilElementCount(() => screen.queryAllByText('€20.00'), 2);
});

it('requires an answer about an unknown column of amounts', async () => {
  await chooseInvoiceFile(`${INVOICE_HEADER};Alennus`, '85,50;20');

  await pressButton('Use these columns');

  expect(await screen.findByText(/^Choose what this column is/)).toBeOnTheScreen();
});

it('leaves out an unknown column when the manager chooses so', async () => {
  await chooseInvoiceFile(`${INVOICE_HEADER};Alennus`, '85,50;20');

  await pressButton(/^Alennus \(E\)/);
  await pressControl('radio', 'Don’t import this column');
  await pressButton('Use these columns');

  expect(await screen.findByText('The column Alennus is not imported.')).toBeOnTheScreen();
});

it('subtracts an unknown column that the manager names as a discount', async () => {
  await chooseInvoiceFile(`${INVOICE_HEADER};Alennus`, '85,50;20');

  await pressButton(/^Alennus \(E\)/);
  await pressControl('radio', /Money that is still/);
  await pressButton('Use these columns');

  await waitUntilElementCount(() => screen.queryAllByText('€65.50'), 2);
});

it('changes a recognised column from the preview', async () => {
  await chooseInvoiceFile(`${INVOICE_HEADER};Note`, '85,50;Zoo');
  await pressButton('Change columns');

  await pressButton('Title: Title (B)');
  await pressControl('radio', /^Note \(E\)/);
  await pressButton('Use these columns');

  expect(await screen.findByText('Zoo · due 24 Mar 2099')).toBeOnTheScreen();
});

it('imports only the students of a file with a role column', async () => {
  const content = 'Student ID,Name,role\nR-1,Aino Salo,student\nR-2,Olga Berg,teacher';
  await chooseFile(await renderImport('accounts'), content);

  await pressButton('Use these columns');

  expect(await screen.findByRole('button', { name: 'Import 1 student' })).toBeOnTheScreen();
});

it('invites the addresses of an "Email" column once the manager names it', async () => {
  await chooseFile(await renderImport('accounts'), 'ID,Name,Email\nR-3,Ilse Salo,a@example.org');

  await pressButton(/^Email \(C\)/);
  await pressControl('radio', /^Parent email/);
  await pressButton('Use these columns');

  expect(await screen.findByText('1 email')).toBeOnTheScreen();
});
