import { PDFDocument, PDFName } from '@cantoo/pdf-lib';

/** A PDF of one page, after `editDocument`. It has a cross-reference stream. */
export async function createPdf(editDocument?) {
  const document = await PDFDocument.create();
  document.addPage();
  editDocument?.(document);
  return Buffer.from(await document.save());
}

export function createEncryptedPdf(passwords) {
  return createPdf(document => document.encrypt(passwords));
}

/** It has only the dictionaries of a certification. `permission` 1 forbids every change. */
export function createCertifiedPdf(permission) {
  const reference = { TransformMethod: 'DocMDP', TransformParams: { P: permission } };
  return createPdf(({ catalog, context }) => {
    const signature = context.register(context.obj({ Type: 'Sig', Reference: [reference] }));
    catalog.set(PDFName.of('Perms'), context.obj({ DocMDP: signature }));
  });
}

/** Its signature field is signed, and locks the whole document. */
export function createLockedPdf() {
  return createPdf(({ catalog, context }) => {
    const field = context.obj({ FT: 'Sig', V: { Type: 'Sig' }, Lock: { Action: 'All', P: 1 } });
    catalog.getOrCreateAcroForm().addField(context.register(field));
  });
}
