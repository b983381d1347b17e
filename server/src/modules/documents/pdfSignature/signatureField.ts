import {
  AnnotationFlags,
  PDFArray,
  PDFDict,
  PDFHexString,
  PDFName,
  PDFNumber,
  PDFString,
  type PDFDocument,
  type PDFRef,
} from '@cantoo/pdf-lib';
import { createAppearance } from './signatureAppearance.js';

export type SignatureDetails = {
  documentId: string;
  signerName: string;
  /** Shown by a reader's signature panel, and printed on the last page. */
  statement: string;
  createdAt: Date;
};

/** Wider than the real range, which later replaces it. */
const BYTE_RANGE_PLACEHOLDER = [0, 9_999_999_999, 9_999_999_999, 9_999_999_999];
const SIGNATURES_EXIST_AND_APPEND_ONLY = 3;
const FIELD_NAME_PREFIX = 'Quadra ';
const INVISIBLE = { Rect: [0, 0, 0, 0] };

/** pdf-lib's `addAnnot` also rewraps the page's content, which a reader reports as a change after signing. */
function appendToArray(dictionary: PDFDict, key: string, ref: PDFRef): void {
  const array = dictionary.lookup(PDFName.of(key));
  if (array instanceof PDFArray) {
    array.push(ref);
  } else {
    dictionary.set(PDFName.of(key), dictionary.context.obj([ref]));
  }
}

function isCertified({ catalog }: PDFDocument): boolean {
  const permissions = catalog.lookup(PDFName.of('Perms'));
  return permissions instanceof PDFDict && permissions.has(PDFName.of('DocMDP'));
}

/** A signed copy can be sent on to a second expert. */
function countOwnSignatures({ context }: PDFDocument): number {
  return context.enumerateIndirectObjects().filter(([, field]) => {
    const name = field instanceof PDFDict && field.lookup(PDFName.of('T'));
    return name instanceof PDFHexString && name.decodeText().startsWith(FIELD_NAME_PREFIX);
  }).length;
}

/** Adds a PAdES signature with `hexContents`. It is invisible in a certified PDF, whose pages must not change. */
export async function addSignatureField(
  document: PDFDocument,
  { documentId, signerName, statement, createdAt }: SignatureDetails,
  hexContents: string,
): Promise<void> {
  const { catalog, context } = document;
  const page = document.getPage(document.getPageCount() - 1);
  const signature = context.obj({
    Type: 'Sig',
    Filter: 'Adobe.PPKLite',
    SubFilter: 'ETSI.CAdES.detached',
    ByteRange: BYTE_RANGE_PLACEHOLDER,
    Contents: PDFHexString.of(hexContents),
    Name: PDFHexString.fromText(signerName),
    Reason: PDFHexString.fromText(statement),
    M: PDFString.fromDate(createdAt),
  });
  const field = context.obj({
    Type: 'Annot',
    Subtype: 'Widget',
    FT: 'Sig',
    T: PDFHexString.fromText(`${FIELD_NAME_PREFIX}${documentId}`),
    V: context.register(signature),
    P: page.ref,
    F: AnnotationFlags.Print + AnnotationFlags.Locked,
    ...(isCertified(document)
      ? INVISIBLE
      : await createAppearance(document, page, statement, countOwnSignatures(document))),
  });
  const fieldRef = context.register(field);

  const form = catalog.getOrCreateAcroForm().dict;
  form.set(PDFName.of('SigFlags'), PDFNumber.of(SIGNATURES_EXIST_AND_APPEND_ONLY));
  appendToArray(form, 'Fields', fieldRef);
  appendToArray(page.node, 'Annots', fieldRef);
}
