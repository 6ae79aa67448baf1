import { MARK, type Dot, type Language } from '@arengo/contract/core';
import escapeHtml from 'escape-html';

/** A part of an e-mail. A plain string is a paragraph. All of it is text, never markup. */
export type Block =
  | string
  | { code: string }
  | { quote: string }
  | { facts: { label: string; value: string; was?: string }[] }
  | { button: string; url: string }
  | { imageCid: string; caption: string };

export interface Letter {
  language: Language;
  /** The movement's name, for the letterhead. */
  from: string;
  heading: string;
  blocks: Block[];
  footnote?: string;
}

const PRIMARY = '#1D1283';
const MUTED = '#6B6B76';
const MARK_SCALE = 0.42;

const px = (length: number): string => `${(length * MARK_SCALE).toFixed(1)}px`;
const disc = ({ cx, cy, r }: Dot, color: string): string =>
  `radial-gradient(circle at ${px(cx)} ${px(cy)},${color} ${px(r - 1)},transparent ${px(r + 1)})`;
const DISCS = [
  ...MARK.seats.map((seat) => disc(seat, '#FFF')),
  disc(MARK.speaker, '#E20062'),
];
// Mail programs drop SVG, and list a picture as an attachment. One that has no gradients shows the name alone.
const MARK_HTML = `<span style="float:left;width:${px(MARK.width)};height:${px(MARK.height)};margin-right:12px;background-image:${DISCS.join()}"></span>`;

const TIME_SPAN = /\d\d:\d\d–\d\d:\d\d/g;

const html = (text: string): string =>
  escapeHtml(text)
    .replaceAll('\n', '<br>')
    .replace(TIME_SPAN, '<span style="white-space:nowrap">$&</span>');

function blockHtml(block: Block): string {
  if (typeof block === 'string') return html(block);
  if ('code' in block) {
    return `<div style="padding:16px;border-radius:8px;background:#EEEBFF;color:${PRIMARY};font-size:30px;font-weight:700;letter-spacing:4px;text-align:center">${html(block.code)}</div>`;
  }
  if ('quote' in block)
    return `<div style="padding:16px;border-radius:8px;background:#F7F7F7">${html(block.quote)}</div>`;
  if ('button' in block) {
    return `<a href="${escapeHtml(block.url)}" style="display:inline-block;padding:13px 28px;border-radius:20px;background:${PRIMARY};color:#FFFFFF;font-weight:700;text-decoration:none">${html(block.button)}</a>`;
  }
  if ('imageCid' in block) {
    return `<div style="text-align:center;color:${MUTED};font-size:14px"><img src="cid:${escapeHtml(block.imageCid)}" alt="" width="240" height="240"><br>${html(block.caption)}</div>`;
  }
  const rows = block.facts.map(({ label, value, was }) => {
    const before = was
      ? `<s style="color:${MUTED};font-weight:400">${html(was)}</s><br>`
      : '';
    return `<tr><td style="padding:6px 16px;color:${MUTED};font-size:14px;vertical-align:baseline;overflow-wrap:normal">${html(label)}</td><td style="padding:6px 16px 6px 0;font-weight:700;vertical-align:baseline">${before}${html(value)}</td></tr>`;
  });
  return `<table role="presentation" style="width:100%;padding:8px 0;border-radius:8px;background:#F7F7F7">${rows.join('')}</table>`;
}

function blockText(block: Block): string {
  if (typeof block === 'string') return block;
  if ('code' in block) return block.code;
  if ('quote' in block) return block.quote;
  if ('button' in block) return `${block.button}: ${block.url}`;
  if ('imageCid' in block) return block.caption;
  return block.facts
    .map(
      ({ label, value, was }) => `${label}: ${was ? `${was} → ` : ''}${value}`,
    )
    .join('\n');
}

export function letterText({
  heading,
  blocks,
  footnote,
  from,
}: Letter): string {
  return [heading, ...blocks.map(blockText), footnote, from]
    .filter(Boolean)
    .join('\n\n');
}

/** Styles are inline, and nothing is loaded from anywhere: opening the mail tells no one. */
export function letterHtml({
  language,
  from,
  heading,
  blocks,
  footnote,
}: Letter): string {
  return `<!doctype html>
<html lang="${language}"><head><meta charset="utf-8"><meta name="viewport" content="width=device-width"><meta name="color-scheme" content="light only"><title>${escapeHtml(heading)}</title></head>
<body style="margin:0;padding:16px;background:#F7F7F7;color:#333333;font:16px/1.5 Figtree,'Segoe UI',Helvetica,Arial,sans-serif;overflow-wrap:anywhere">
<div style="max-width:520px;margin:0 auto">
<div style="padding:18px 24px;border-radius:20px 20px 0 0;background:${PRIMARY};color:#FFFFFF;font-size:20px;font-weight:700">${MARK_HTML}${html(from)}</div>
<div style="padding:24px;border-radius:0 0 20px 20px;background:#FFFFFF">
<h1 style="margin:0;color:${PRIMARY};font-size:26px;line-height:1.2">${html(heading)}</h1>
${blocks.map((block) => `<div style="margin-top:16px">${blockHtml(block)}</div>`).join('\n')}
</div>
<div style="padding:16px 24px;color:${MUTED};font-size:12px">${html(footnote ?? '')}</div>
</div></body></html>`;
}
