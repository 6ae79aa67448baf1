export function find<Found extends HTMLElement>(selector: string): Found {
  const found = document.querySelector<Found>(selector);
  if (!found) throw new Error(`The page has no ${selector}`);
  return found;
}

export function element<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  ...children: (Node | string)[]
): HTMLElementTagNameMap[Tag] {
  const made = document.createElement(tag);
  made.append(...children);
  return made;
}

/** Disables the control while its action runs, and shows why it failed. */
export async function perform(
  control: HTMLButtonElement | HTMLSelectElement,
  action: () => unknown,
): Promise<void> {
  control.disabled = true;
  find('#fault').textContent = '';
  try {
    await action();
  } catch (error) {
    find('#fault').textContent = (error as Error).message;
  }
  control.disabled = false;
}

export function button(
  action: () => unknown,
  ...children: (Node | string)[]
): HTMLButtonElement {
  const made = element('button', ...children);
  made.onclick = () => perform(made, action);
  return made;
}
