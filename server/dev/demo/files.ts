import { readFile } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import type { Config } from '../../src/config.js';
import type { Dependencies } from '../../src/dependencies.js';
import type { Upload } from '../../src/modules/files/files.schemas.js';
import { FileService } from '../../src/modules/files/files.service.js';

/** The name of a drawing in `pictures/`. */
export type DemoPicture = 'brokenStreetLamp' | 'childDrawing' | 'drippingTap' | 'pothole';

export type DemoDocument = { title: string; paragraphs: string[] };

export async function renderDemoPicture(picture: DemoPicture): Promise<Buffer> {
  const { default: sharp } = await import('sharp');
  const svg = await readFile(new URL(`pictures/${picture}.svg`, import.meta.url));
  return sharp(svg).jpeg({ quality: 92 }).toBuffer();
}

export async function renderDemoPdf(
  config: Config,
  { title, paragraphs }: DemoDocument,
): Promise<Buffer> {
  const { default: PDFDocument } = await import('pdfkit');
  const pdf = new PDFDocument({ size: 'A4', margin: 64, info: { Title: title } });
  pdf.rect(0, 0, pdf.page.width, 12).fill('#1B4F72');
  pdf.font('Helvetica-Bold').fontSize(14).text(config.OPERATOR_NAME);
  pdf.font('Helvetica').fontSize(10).fillColor('#5F6672').text(config.OPERATOR_ADDRESS);
  pdf.moveDown(5).font('Helvetica-Bold').fontSize(24).fillColor('#1A1A2E').text(title);
  pdf.moveDown().font('Helvetica').fontSize(12);
  pdf.text(paragraphs.join('\n'), { lineGap: 4, paragraphGap: 12 });
  pdf.end();
  return buffer(pdf);
}

/** Stores an unattached photo of `userId`. */
export function uploadDemoPhoto(
  dependencies: Dependencies,
  userId: string,
  picture: DemoPicture,
): Promise<Upload> {
  return new FileService(dependencies).storeUpload(userId, 'photo', {
    name: picture,
    readContent: () => renderDemoPicture(picture),
  });
}

/** Stores an unattached PDF of `userId`, named after its title. */
export function uploadDemoPdf(
  dependencies: Dependencies,
  userId: string,
  document: DemoDocument,
): Promise<Upload> {
  return new FileService(dependencies).storeUpload(userId, 'pdf', {
    name: document.title,
    readContent: () => renderDemoPdf(dependencies.config, document),
  });
}
