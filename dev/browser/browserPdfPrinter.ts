import { toJpeg } from 'html-to-image';

import { PDF_PAGE, type PdfPrinter } from '@/types/services/pdfPrinter';

const { width, height, margin } = PDF_PAGE;
const CONTENT_POINTS = { width: width - 2 * margin, height: height - 2 * margin };
const CONTENT_PIXELS = {
  width: Math.floor((CONTENT_POINTS.width * 4) / 3),
  height: Math.floor((CONTENT_POINTS.height * 4) / 3),
};
const PIXEL_RATIO = 2;

function buildStream(entries: string, content: string): string {
  return `<<${entries}/Length ${content.length}>>\nstream\n${content}\nendstream`;
}

/** Objects 1 and 2 are the catalog and the page tree. A page is followed by its content and image. */
function getPageObjectNumber(pageIndex: number): number {
  return 3 + 3 * pageIndex;
}

function buildPageObjects(jpeg: string, pageIndex: number): string[] {
  const objectNumber = getPageObjectNumber(pageIndex);
  const imageSize = `/Width ${CONTENT_PIXELS.width * PIXEL_RATIO}/Height ${CONTENT_PIXELS.height * PIXEL_RATIO}`;
  return [
    `<</Type/Page/Parent 2 0 R/Contents ${objectNumber + 1} 0 R/Resources<</XObject<</Image ${objectNumber + 2} 0 R>>>>>>`,
    buildStream(
      '',
      `${CONTENT_POINTS.width} 0 0 ${CONTENT_POINTS.height} ${margin} ${margin} cm /Image Do`,
    ),
    buildStream(
      `/Subtype/Image${imageSize}/ColorSpace/DeviceRGB/BitsPerComponent 8/Filter/DCTDecode`,
      jpeg,
    ),
  ];
}

/** `jpegs` and the result are binary strings. */
function buildPdf(jpegs: string[]): string {
  const pageReferences = jpegs.map((_, index) => `${getPageObjectNumber(index)} 0 R`).join(' ');
  const objects = [
    '<</Type/Catalog/Pages 2 0 R>>',
    `<</Type/Pages/MediaBox[0 0 ${width} ${height}]/Count ${jpegs.length}/Kids[${pageReferences}]>>`,
    ...jpegs.flatMap(buildPageObjects),
  ];
  let body = '%PDF-1.4\n';
  let offsetTable = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((object, index) => {
    offsetTable += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  return `${body}${offsetTable}trailer\n<</Size ${objects.length + 1}/Root 1 0 R>>\nstartxref\n${body.length}\n%%EOF`;
}

/** A web page cannot print to a file, so this stand-in makes a PDF with one image per `section`. */
export const browserPdfPrinter: PdfPrinter = {
  async printToFile(html) {
    const frame = Object.assign(document.createElement('iframe'), { srcdoc: html });
    frame.setAttribute('scrolling', 'no');
    frame.style.cssText = `position: fixed; right: 100%; border: 0; width: ${CONTENT_PIXELS.width}px`;
    await new Promise((resolve) =>
      document.body.appendChild(frame).addEventListener('load', resolve),
    );

    const jpegs: string[] = [];
    for (const page of frame.contentDocument?.querySelectorAll('section') ?? []) {
      const options = { ...CONTENT_PIXELS, pixelRatio: PIXEL_RATIO, backgroundColor: 'white' };
      const dataUrl = await toJpeg(page, { ...options, quality: 0.8, skipFonts: true });
      jpegs.push(atob(dataUrl.slice(dataUrl.indexOf(',') + 1)));
    }
    frame.remove();

    const bytes = Uint8Array.from(buildPdf(jpegs), (character) => character.charCodeAt(0));
    return URL.createObjectURL(new Blob([bytes], { type: 'application/pdf' }));
  },
};
