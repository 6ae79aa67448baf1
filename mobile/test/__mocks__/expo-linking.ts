export const createURL = jest.fn(
  (path: string) => `arengo://${path.replace(/^\//, '')}`,
);
export const getInitialURL = jest.fn(async () => null);
export const openURL = jest.fn(async () => true);
export const openSettings = jest.fn(async () => {});
export const addEventListener = jest.fn(() => ({ remove: jest.fn() }));
