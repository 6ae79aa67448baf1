import type { CheckoutWindow } from './checkoutWindow';

let popup: Window | null = null;

// Browsers allow a new window only during a tap, so it opens before its address is known.
export const checkoutWindow: CheckoutWindow = {
  returnTo: 'web',

  open(address) {
    popup?.close();
    const opened = window.open('', '_blank', 'popup,width=440,height=720');
    popup = opened;
    void address.then((url) => {
      if (!url) return opened?.close();
      // With no window to be had, the checkout takes this one, and Back resumes the payment.
      (opened ?? window).location.assign(url);
    });
  },

  close: () => popup?.close(),
};
