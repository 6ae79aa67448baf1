/** A phone's screen reader asks for no name of a dialog. */
export function nameDialogAround(_view: unknown, _name: string): void {}
