import { renderDemoPicture, uploadDemoPdf, uploadDemoPhoto } from '../../dev/demo/files.js';

export function createFileFactories(dependencies) {
  /** An unattached photo of `userId`, as `{ id, url }`. */
  function createPhotoUpload({ userId, picture = 'drippingTap' }) {
    return uploadDemoPhoto(dependencies, userId, picture);
  }

  /** An unattached PDF of `userId`, as `{ id, url }`. Its file name is `title` with ".pdf". */
  function createPdfUpload({ userId, title = 'Certificate of enrolment' }) {
    const paragraphs = ['Mia Novak is enrolled in class 5B.'];
    return uploadDemoPdf(dependencies, userId, { title, paragraphs });
  }

  /** A JPEG in base64, for a photo picker to return. */
  async function renderPhoto({ picture = 'drippingTap' } = {}) {
    return (await renderDemoPicture(picture)).toString('base64');
  }

  return { createPhotoUpload, createPdfUpload, renderPhoto };
}
