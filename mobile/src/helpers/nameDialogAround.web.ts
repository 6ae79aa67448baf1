/** Names a library's dialog that takes no name as a prop. */
export function nameDialogAround(view: unknown, name: string): void {
  if (view instanceof Element)
    view.closest('[aria-modal]')?.setAttribute('aria-label', name);
}
