import { button, element, find } from './dom';
import { ask, keepAsking } from './server';

type Mail = Record<'to' | 'subject' | 'text' | 'html', string>;

function read({ html }: Mail): void {
  find<HTMLIFrameElement>('#letter iframe').srcdoc = html;
  find<HTMLDialogElement>('#letter').showModal();
}

function row(mail: Mail): HTMLLIElement {
  const code = /^\d{6}$/m.exec(mail.text)?.[0];
  const recipient = Object.assign(element('span', mail.to), {
    className: 'hint',
  });
  return element(
    'li',
    button(() => read(mail), element('b', mail.subject), recipient),
    code ? element('code', code) : '',
  );
}

export function showMailbox(): void {
  let shown = '';
  keepAsking(async () => {
    const { items } = await ask<{ items: Mail[] }>('/dev/mail?latest=30');
    // Redrawing an unchanged list would drop a selection that is about to be copied.
    if (JSON.stringify(items) === shown) return;
    shown = JSON.stringify(items);
    find('#mail').replaceChildren(...items.toReversed().map(row));
  });
}
