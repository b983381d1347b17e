import { pressButton, renderApp } from './renderApp';
import { callApi } from './testServer';

export function renderRequest(user, request, options = {}) {
  return renderApp({ user, initialUrl: `quadra://requests/${request.id}`, ...options });
}

export async function getRequest(user, request) {
  return (await callApi(user, 'GET', `/requests/${request.id}`)).body;
}

export function pickAttachment({ documentPicker, fileStore }, fileName) {
  const content = Buffer.from('%PDF-1.7\nstartxref\n0\n%%EOF\n');
  documentPicker.nextFile = fileStore.createFile(fileName, 'application/pdf', content);
  return pressButton('Attach a PDF');
}
