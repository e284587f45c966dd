import { PDFDocument, rgb, StandardFonts } from 'pdf-lib';
import QRCode from 'qrcode';

const PAGE_WIDTH_POINTS = 360;
const PAGE_HEIGHT_POINTS = 600;
const NAVY = rgb(0.12, 0.16, 0.27);
const GRAY = rgb(0.43, 0.38, 0.33);
const WHITE = rgb(1, 1, 1);

export function renderQrCodePng(text: string): Promise<Buffer> {
  return QRCode.toBuffer(text, { width: 480, margin: 2, color: { dark: '#1F2A44' } });
}

/** A one-page boarding pass for the demo trip's outbound flight. */
export async function renderBoardingPassPdf(departureDate: string): Promise<Buffer> {
  const pdf = await PDFDocument.create();
  const font = await pdf.embedFont(StandardFonts.HelveticaBold);
  const page = pdf.addPage([PAGE_WIDTH_POINTS, PAGE_HEIGHT_POINTS]);
  const drawField = (label: string, value: string, x: number, y: number, size = 17) => {
    page.drawText(label, { x, y, size: 9, font, color: GRAY });
    page.drawText(value, { x, y: y - size - 3, size, font, color: NAVY });
  };

  page.drawRectangle({ x: 0, y: 528, width: PAGE_WIDTH_POINTS, height: 72, color: NAVY });
  page.drawText('Pacific Air', { x: 28, y: 556, size: 22, font, color: WHITE });
  page.drawText('BOARDING PASS', { x: 240, y: 559, size: 11, font, color: WHITE });
  drawField('PORTLAND', 'PDX', 28, 492, 44);
  drawField('TOKYO HANEDA', 'HND', 238, 492, 44);
  page.drawLine({
    start: { x: 134, y: 461 },
    end: { x: 224, y: 461 },
    color: GRAY,
    dashArray: [2, 4],
  });
  drawField('PASSENGER', 'Alex Rivera', 28, 404);
  drawField('DATE', departureDate, 238, 404);
  drawField('FLIGHT', 'PA 69', 28, 350);
  drawField('BOARDING', '11:00', 133, 350);
  drawField('DEPARTS', '11:40', 238, 350);
  drawField('GATE', 'D11', 28, 296);
  drawField('GROUP', '3', 133, 296);
  drawField('SEAT', '32A', 238, 296);
  page.drawLine({
    start: { x: 0, y: 248 },
    end: { x: PAGE_WIDTH_POINTS, y: 248 },
    color: GRAY,
    dashArray: [5, 5],
  });
  const qrCode = await pdf.embedPng(
    await renderQrCodePng(`Sample: PA 69 PDX HND ${departureDate}`),
  );
  page.drawImage(qrCode, { x: 90, y: 50, width: 180, height: 180 });
  page.drawText('Sample. Not valid for travel.', { x: 120, y: 32, size: 9, font, color: GRAY });

  return Buffer.from(await pdf.save());
}
