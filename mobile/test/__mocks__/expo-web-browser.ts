export const openBrowserAsync = jest.fn(() => new Promise(() => {}));
export const dismissBrowser = jest.fn(async () => {});
