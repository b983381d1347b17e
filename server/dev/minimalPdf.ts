/** A PDF with one blank page. `comment` makes its content differ from another's. */
export function createMinimalPdf(comment: string = ''): string {
  return `%PDF-1.7
% ${comment}
1 0 obj << /Type /Catalog /Pages 2 0 R >> endobj
2 0 obj << /Type /Pages /Kids [3 0 R] /Count 1 >> endobj
3 0 obj << /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] >> endobj
trailer << /Root 1 0 R /Size 4 >>
%%EOF
`;
}
