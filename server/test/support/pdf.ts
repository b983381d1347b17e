import { extractText } from 'unpdf';

export async function extractPdfText(pdf) {
  const { text } = await extractText(new Uint8Array(pdf), { mergePages: true });
  return text;
}
