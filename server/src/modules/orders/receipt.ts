import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { addressLines } from '@marketplace/contract/addresses';
import type { Language } from '@marketplace/contract/languages';
import { formatEuros } from '@marketplace/contract/money';
import type { Order } from '@marketplace/contract/orders';
import { text, type TextKey, type TextParams } from '@marketplace/contract/texts';
import { withStandIns } from '../../core/standIns';
import { translate } from '../../core/translate';
import { paths } from '../../paths';

type Document = PDFKit.PDFDocument;

// pdfkit's own fonts lack most of Europe's letters. These copies have no layout tables, which
// pdfkit would parse again for every document, at four times the cost of the rest.
const fonts = {
  regular: join(paths.assets, 'fonts/Inter-Regular.ttf'),
  strong: join(paths.assets, 'fonts/Inter-SemiBold.ttf'),
};
const colours = { text: '#11181C', muted: '#687076', rule: '#D4D4D8' };
const margin = 56;
const gap = 6;

/** In points. Together they fill an A4 page between its margins. */
const tableColumns = [
  { width: 233, align: 'left' },
  { width: 50, align: 'right' },
  { width: 90, align: 'right' },
  { width: 110, align: 'right' },
] as const;
const partyColumns = [
  { width: 241, align: 'left' },
  { width: 242, align: 'left' },
] as const;
const totalColumns = [
  { width: 353, align: 'right' },
  { width: 130, align: 'right' },
] as const;

type Columns = readonly { width: number; align: 'left' | 'right' }[];

/** Typed text on one line, without the emoji for which the font would print boxes. */
function printable(typed: string): string {
  return typed
    .normalize()
    .replace(/\p{Emoji_Presentation}|\ufe0f|\u200d/gu, '')
    .replace(/\s+/g, ' ');
}

function rowHeight(pdf: Document, columns: Columns, cells: string[]): number {
  return Math.max(...cells.map((cell, index) => pdf.heightOfString(cell, columns[index]))) + gap;
}

function writeRow(pdf: Document, columns: Columns, cells: string[]): void {
  const top = pdf.y;
  let left = margin;
  columns.forEach((column, index) => {
    pdf.text(cells[index] ?? '', left, top, column);
    left += column.width;
  });
  pdf.x = margin;
  pdf.y = top + rowHeight(pdf, columns, cells);
}

function rule(pdf: Document): void {
  const right = pdf.page.width - margin;
  pdf.moveTo(margin, pdf.y).lineTo(right, pdf.y).lineWidth(0.5).stroke(colours.rule);
  pdf.y += gap;
}

/** Starts a new page unless this much still fits, and says whether it did. */
function turnPage(pdf: Document, height: number): boolean {
  const isFull = pdf.y + height > pdf.page.maxY();
  if (isFull) pdf.addPage();
  return isFull;
}

export async function renderReceipt(
  order: Order & { paidAt: string },
  language: Language,
): Promise<Buffer> {
  const { default: PDFDocument } = await import('pdfkit');
  const say = (key: TextKey, params?: TextParams): string => translate(text(key, params), language);
  const euros = (cents: number): string => formatEuros(cents, language);
  const day = new Intl.DateTimeFormat(language === 'en' ? 'en-GB' : language, {
    dateStyle: 'long',
    timeZone: 'Europe/Brussels',
  });
  const { store, addressSnapshot: address } = order;
  const title = say('orders.receipt.title', { number: order.number });

  const pdf = new PDFDocument({
    size: 'A4',
    margin,
    font: fonts.regular,
    lang: language,
    info: { Title: title },
    bufferPages: true,
  });
  pdf.fontSize(10).fillColor(colours.muted).text(say('app.name'));
  pdf.font(fonts.strong).fontSize(20).fillColor(colours.text).text(title).moveDown(0.3);
  pdf.font(fonts.regular).fontSize(10);
  pdf.text(
    say('orders.receipt.paid', {
      date: day.format(new Date(order.paidAt)),
      method: say(`orders.method.${order.paymentMethod}`),
    }),
  );
  if (order.refundPending) pdf.text(say('orders.refundPending'));
  if (order.status === 'refunded') {
    pdf.text(say('orders.receipt.refunded', { date: day.format(new Date(order.updatedAt)) }));
  }

  pdf.moveDown(2).font(fonts.strong);
  writeRow(pdf, partyColumns, [say('orders.soldBy'), say('orders.shipTo')]);
  writeRow(pdf.font(fonts.regular), partyColumns, [
    [withStandIns(store.name, say), store.city, say(`countries.${store.country}`)]
      .map(printable)
      .join('\n'),
    withStandIns(
      addressLines(address, say(`countries.${address.country}`))
        .map(printable)
        .join('\n'),
      say,
    ),
  ]);
  pdf.moveDown(2);

  function writeHeadings(): void {
    const headings = ['item', 'quantity', 'unitPrice', 'amount'] as const;
    writeRow(
      pdf.font(fonts.strong),
      tableColumns,
      headings.map((name) => say(`orders.receipt.${name}`)),
    );
    rule(pdf.font(fonts.regular));
  }
  writeHeadings();
  for (const { titleSnapshot, quantity, unitPriceCents: price } of order.lines) {
    const cells = [
      printable(titleSnapshot),
      String(quantity),
      euros(price),
      euros(price * quantity),
    ];
    if (turnPage(pdf, rowHeight(pdf, tableColumns, cells))) writeHeadings();
    writeRow(pdf, tableColumns, cells);
  }

  turnPage(pdf, 3 * (pdf.currentLineHeight(true) + gap));
  rule(pdf);
  writeRow(pdf, totalColumns, [say('cart.subtotal'), euros(order.subtotalCents)]);
  writeRow(pdf, totalColumns, [say('cart.shipping'), euros(order.shippingCents)]);
  writeRow(pdf.font(fonts.strong), totalColumns, [say('cart.total'), euros(order.totalCents)]);

  const { count } = pdf.bufferedPageRange();
  pdf.font(fonts.regular).fontSize(8);
  for (let page = 0; page < count; page++) {
    pdf.switchToPage(page);
    const footer = `${title} · ${page + 1}/${count}`;
    pdf.fillColor(colours.muted).text(footer, margin, pdf.page.maxY() + 20, { lineBreak: false });
  }
  pdf.end();
  return buffer(pdf);
}
