import { pressButton, renderApp } from './renderApp';
import { callFactory } from './testServer';

export const INVOICE_HEADER = 'Student ID;Title;Due date;Price';

export async function renderImport(kind = 'invoices') {
  const user = await callFactory('createManager');
  return renderApp({ user, initialUrl: `quadra://staff/school/import/${kind}` });
}

export async function chooseFile(platform, content, buttonName = 'Choose a file') {
  platform.documentPicker.nextFile = platform.fileStore.createFile('fees.csv', 'text/csv', content);
  await pressButton(buttonName);
}
