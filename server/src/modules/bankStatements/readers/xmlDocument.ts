import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { ImportFileError } from '../../imports/spreadsheet/sheet.js';
import {
  XML_MAX_DEPTH,
  XML_MAX_ELEMENT_COUNT,
  XML_TEXT_MAX_LENGTH,
} from '../bankStatements.limits.js';
import { createDamagedFileError } from './statementFile.js';

/** An element without children or attributes is its text. An attribute's name starts with "@". */
export type XmlNode = string | { [name: string]: XmlNode | XmlNode[] };

// The parser copies text one character at a time, except in a comment.
const LONG_TEXT_PATTERN = new RegExp(`<(?!!--)[^<]{${XML_TEXT_MAX_LENGTH}}`);

const parser = new XMLParser({
  attributeNamePrefix: '@',
  ignoreAttributes: false,
  removeNSPrefix: true,
  parseTagValue: false,
  trimValues: false,
  // Decodes character references, such as "&#252;".
  htmlEntities: true,
  maxNestedTags: XML_MAX_DEPTH,
  // By default, the parser builds each element's path as text, for callbacks.
  jPath: false,
});

function assertWithinLimits(text: string): void {
  if (/<!(DOCTYPE|ENTITY)/i.test(text)) {
    throw new ImportFileError(
      'bank_statement_has_entities',
      'The file has a document type or entity declaration',
    );
  }
  if (text.split(/<[^/]/, XML_MAX_ELEMENT_COUNT + 1).length > XML_MAX_ELEMENT_COUNT) {
    throw createDamagedFileError(`it has ${XML_MAX_ELEMENT_COUNT} elements or more`);
  }
  if (LONG_TEXT_PATTERN.test(text)) {
    throw createDamagedFileError(`an element has ${XML_TEXT_MAX_LENGTH} characters or more`);
  }
}

export function parseXml(indentedText: string): XmlNode {
  const text = indentedText.replace(/>\s+(?=<|$)/g, '>');
  assertWithinLimits(text);
  // The parser alone accepts a truncated document, and omits its last entries.
  const validation = XMLValidator.validate(text);
  if (validation !== true) {
    throw createDamagedFileError(`XML validation returned ${validation.err.code}`);
  }
  try {
    return parser.parse(text) as XmlNode;
  } catch (error) {
    throw createDamagedFileError(String(error));
  }
}

function listChildren(parents: XmlNode[], name: string): XmlNode[] {
  const children: XmlNode[] = [];
  for (const parent of parents) {
    const value = typeof parent === 'string' ? [] : (parent[name] ?? []);
    for (const child of Array.isArray(value) ? value : [value]) {
      children.push(child);
    }
  }
  return children;
}

/** `path` is a list of element names, separated by "/". */
export function findNodes(node: XmlNode, path: string): XmlNode[] {
  let nodes = [node];
  for (const name of path.split('/')) {
    nodes = listChildren(nodes, name);
  }
  return nodes;
}

/** Omits elements without text. */
export function findTexts(node: XmlNode, path: string): string[] {
  return findNodes(node, path)
    .map(element => (typeof element === 'string' ? element : element['#text']))
    .map(text => (typeof text === 'string' ? text.trim() : ''))
    .filter(text => text !== '');
}

/** Returns the text at the first of `paths` that has one, or "". */
export function findText(node: XmlNode, ...paths: string[]): string {
  for (const path of paths) {
    const [text] = findTexts(node, path);
    if (text) {
      return text;
    }
  }
  return '';
}
