import {
  ParseSpeeds,
  PDFArray,
  PDFDict,
  PDFDocument,
  PDFName,
  PDFNumber,
  type PDFObject,
} from '@cantoo/pdf-lib';

type CrossReferenceKind = 'table' | 'stream';

/** The value of /P with which a certification or a field lock forbids every change. */
const NO_CHANGES_PERMISSION = 1;

const LOAD_OPTIONS = {
  parseSpeed: ParseSpeeds.Fastest,
  updateMetadata: false,
  ignoreEncryption: true,
};

/** Follows `keys` through dictionaries. Unlike `lookupMaybe`, it tolerates a value of another type. */
function lookupPath(object: PDFObject | undefined, ...keys: string[]): PDFObject | undefined {
  return keys.reduce(
    (parent, key) => (parent instanceof PDFDict ? parent.lookup(PDFName.of(key)) : undefined),
    object,
  );
}

function forbidsChanges({ catalog, context }: PDFDocument): boolean {
  const references = lookupPath(catalog, 'Perms', 'DocMDP', 'Reference');
  const certificationPermissions = (references instanceof PDFArray ? references.asArray() : []).map(
    reference => lookupPath(context.lookup(reference), 'TransformParams', 'P'),
  );
  const signedFieldPermissions = context
    .enumerateIndirectObjects()
    .map(([, field]) => lookupPath(field, 'V') && lookupPath(field, 'Lock', 'P'));
  return [...certificationPermissions, ...signedFieldPermissions].some(
    permission =>
      permission instanceof PDFNumber && permission.asNumber() === NO_CHANGES_PERMISSION,
  );
}

/** Returns undefined when the last startxref is missing or wrong, or the header is not at offset 0. */
function findCrossReferenceKind(pdf: Buffer): CrossReferenceKind | undefined {
  const readText = (offset: number): string => pdf.toString('latin1', offset, offset + 40);
  const [, offset] = /^startxref\s+(\d+)/.exec(readText(pdf.lastIndexOf('startxref'))) ?? [];
  if (!offset || !readText(0).startsWith('%PDF-')) {
    return undefined;
  }
  const section = readText(Number(offset));
  if (/^\s*xref/.test(section)) {
    return 'table';
  }
  return /^\s*\d+\s+\d+\s+obj/.test(section) ? 'stream' : undefined;
}

async function rewritePdf(pdf: Buffer): Promise<Buffer> {
  const document = await PDFDocument.load(pdf, LOAD_OPTIONS);
  return Buffer.from(
    await document.save({ useObjectStreams: false, updateFieldAppearances: false }),
  );
}

/**
 * Appends the changes of `editDocument` to `pdf`, which keeps its earlier signatures valid. Returns
 * null when it is encrypted, forbids changes, or is signed and needs a repair.
 */
export async function appendUpdate(
  pdf: Buffer,
  editDocument: (document: PDFDocument) => Promise<void>,
): Promise<Buffer | null> {
  const crossReferenceKind = findCrossReferenceKind(pdf);
  if (!crossReferenceKind && pdf.includes('/ByteRange')) {
    return null;
  }
  // An update links to the previous cross-reference section, which a reader otherwise rebuilds.
  const basePdf = crossReferenceKind ? pdf : await rewritePdf(pdf);
  const document = await PDFDocument.load(basePdf, { ...LOAD_OPTIONS, forIncrementalUpdate: true });
  if (document.isEncrypted || forbidsChanges(document)) {
    return null;
  }

  await editDocument(document);
  return Buffer.from(await document.save({ useObjectStreams: crossReferenceKind === 'stream' }));
}
