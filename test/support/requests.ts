import { pressButton, renderApp } from './renderApp';
import { callApi, callFactory } from './testServer';

export function renderRequest(user, request, options = {}) {
  return renderApp({ user, initialUrl: `quadra://requests/${request.id}`, ...options });
}

export async function getRequest(user, request) {
  return (await callApi(user, 'GET', `/requests/${request.id}`)).body;
}

export async function pickAttachment({ documentPicker, fileStore }, fileName) {
  const content = Buffer.from(await callFactory('renderPdf'));
  documentPicker.nextFile = fileStore.createFile(fileName, 'application/pdf', content);
  await pressButton('Attach a PDF');
}
