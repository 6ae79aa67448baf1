import { PDFDocument, StandardFonts, breakTextIntoLines, rgb } from 'pdf-lib';

/** A heading over a paragraph, or over rows of a label and an amount. */
export type PdfSection = [heading: string, string | [string, string][]];

const MARGIN = 64;
const LINE = 17;
const INDIGO = rgb(0.114, 0.071, 0.514);
const PINK = rgb(1, 0.72, 0.84);
const WHITE = rgb(1, 1, 1);
const RULE = rgb(0.87, 0.87, 0.87);

/** One A4 page. Its standard font has Western European letters only. */
export async function drawPdf(
  kicker: string,
  title: string,
  sections: PdfSection[],
): Promise<Uint8Array> {
  const pdf = await PDFDocument.create();
  const plain = pdf.embedStandardFont(StandardFonts.Helvetica);
  const bold = pdf.embedStandardFont(StandardFonts.HelveticaBold);
  const widthOf = (text: string): number => plain.widthOfTextAtSize(text, 11);
  const page = pdf.addPage();
  const { width, height } = page.getSize();
  const [x, right] = [MARGIN, width - MARGIN];
  pdf.setTitle(title);
  page.setFont(plain);
  page.setFontSize(11);

  let y = height - 170;
  page.drawRectangle({ y, width, height: 170, color: INDIGO });
  page.drawText(kicker, { x, y: y + 76, font: bold, color: PINK });
  page.drawText(title, { x, y: y + 42, size: 24, font: bold, color: WHITE });
  y -= LINE;

  for (const [heading, content] of sections) {
    y -= 2 * LINE;
    page.drawText(heading, { x, y, size: 13, font: bold, color: INDIGO });
    if (typeof content === 'string') {
      for (const line of breakTextIntoLines(content, [' '], right - x, widthOf))
        page.drawText(line, { x, y: (y -= LINE) });
      continue;
    }
    for (const [label, amount] of content) {
      y -= 1.5 * LINE;
      page.drawText(label, { x, y });
      page.drawText(amount, { x: right - widthOf(amount), y });
      page.drawLine({
        start: { x, y: y - 8 },
        end: { x: right, y: y - 8 },
        color: RULE,
      });
    }
    y -= LINE / 2;
  }
  return pdf.save();
}
