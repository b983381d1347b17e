import { factories, messageLog, requestAs } from './testServer.js';

export function requestCode({ expert, document }, app?) {
  return requestAs(expert, app).post(`/documents/${document.id}/sign/code`);
}

export function submitCode({ expert, document }, code, app?) {
  return requestAs(expert, app).post(`/documents/${document.id}/sign`).send({ code });
}

export async function receiveCode(scenario) {
  const { body } = await requestCode(scenario).expect(200);
  const code = messageLog.findLatestCode(body.recipient);
  return { ...scenario, code, wrongCode: code === '000000' ? '111111' : '000000' };
}

export async function startSigning(overrides?) {
  return receiveCode(await factories.createDocument(overrides));
}

export async function getState({ expert }, app?) {
  return (await requestAs(expert, app).get('/documents/signing-state').expect(200)).body;
}
