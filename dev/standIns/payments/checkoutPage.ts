import type { Localized } from '@arengo/contract/core';
import { createFormatter } from '@arengo/contract/time';
import escapeHtml from 'escape-html';
import type { Entry } from './ledger';

const en = {
  tag: 'Test bank',
  amount: 'Amount to pay',
  card: 'Card',
  wallet: 'Wallet',
  pay: 'Pay',
  decline: 'Decline',
  stayPending: 'Stay pending',
  back: 'Back to the merchant',
  note: 'No money moves here. You choose how the bank answers.',
  status: {
    open: '',
    processing: 'This payment is being processed. You can still settle it.',
    paid: 'This payment is complete.',
    declined: 'This payment was declined.',
    cancelled: 'This checkout has closed.',
    refunded: 'This payment was refunded.',
  },
};

const TEXTS: Localized<typeof en> = {
  en,
  it: {
    tag: 'Banca di test',
    amount: 'Importo da pagare',
    card: 'Carta',
    wallet: 'Wallet',
    pay: 'Paga',
    decline: 'Rifiuta',
    stayPending: 'Lascia in sospeso',
    back: 'Torna all’esercente',
    note: 'Qui non si muove denaro. Scegli tu come risponde la banca.',
    status: {
      open: '',
      processing: 'Il pagamento è in elaborazione. Puoi ancora concluderlo.',
      paid: 'Il pagamento è concluso.',
      declined: 'Il pagamento è stato rifiutato.',
      cancelled: 'Questo pagamento è stato chiuso.',
      refunded: 'Il pagamento è stato rimborsato.',
    },
  },
};

// Colours of its own, so that nobody takes the bank's page for one of the app's.
const STYLE = `
*{box-sizing:border-box}
body{margin:0;background:#EEF3F2;color:#14302B;font:16px/1.45 system-ui,sans-serif}
main{max-width:420px;margin:0 auto;padding:20px 16px}
header{display:flex;align-items:center;justify-content:space-between;margin-bottom:16px;font-size:18px;font-weight:700}
header span{padding:4px 10px;border-radius:12px;background:#FFF2D6;color:#6E4200;font-size:12px}
section{padding:20px;border-radius:16px;background:#FFF;box-shadow:0 2px 12px #14302B14}
h1{margin:0 0 16px;font-size:36px;line-height:1.15}
p{margin:0;color:#4C625E;font-size:14px}
.method{display:flex;flex-direction:column;justify-content:space-between;padding:18px;border-radius:14px;color:#FFF}
.method b{font-size:19px;letter-spacing:1px}
.card{height:168px;background:#0C5A4D linear-gradient(135deg,#0A4238,#12806C)}
.card i{width:40px;height:30px;border-radius:6px;background:#E8C873}
.wallet{gap:6px;background:#16201F}
[role=status]{margin-top:16px;padding:12px;border-radius:8px;background:#EEF3F2;color:inherit}
form{display:flex;flex-wrap:wrap;gap:10px;margin-top:20px}
button,a{flex:1 0 auto;min-height:48px;padding:12px;border:1px solid #B9C9C6;border-radius:10px;background:#FFF;color:inherit;font:inherit;font-weight:600;text-align:center;text-decoration:none;cursor:pointer}
button:active,a:active{opacity:.7}
.main{flex-basis:100%;border:0;background:#0C5A4D;color:#FFF}
footer p{margin-top:16px;text-align:center}`;

export const canSettle = ({ status }: Entry): boolean =>
  status === 'open' || status === 'processing';

export function checkoutPage(entry: Entry): string {
  const { id, language, method, status } = entry;
  const texts = TEXTS[language];
  const amount = createFormatter(language, 'UTC').money(entry.amount_cents);
  const account =
    method === 'card'
      ? '<i></i><b>•••• •••• 4242</b>'
      : '<b>prova@wallet.test</b>';
  const actions = canSettle(entry)
    ? `<button class="main" formaction="/pay/${id}/succeeded">${texts.pay} ${amount}</button>
<button formaction="/pay/${id}/failed">${texts.decline}</button>
<button formaction="/pay/${id}/pending">${texts.stayPending}</button>`
    : `<a class="main" href="${escapeHtml(entry.return_url)}">${texts.back}</a>`;

  return `<!doctype html>
<html lang="${language}"><head><meta charset="utf-8"><meta name="viewport" content="width=device-width"><title>Banca di Prova</title><link rel="icon" href="data:,"><style>${STYLE}</style></head>
<body><main>
<header>Banca di Prova <span>${texts.tag}</span></header>
<section>
<p>${texts.amount}</p><h1>${amount}</h1>
<div class="method ${method}">${texts[method]}${account}</div>
${texts.status[status] && `<p role="status">${texts.status[status]}</p>`}
<form method="post">${actions}</form>
</section>
<footer><p>${texts.note}<br>${entry.reference}</p></footer>
</main></body></html>`;
}
