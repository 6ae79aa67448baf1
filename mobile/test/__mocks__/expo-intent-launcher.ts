/** A phone with no app to view files in, unless a test says otherwise. */
export const startActivityAsync = jest.fn(async () => {
  throw new Error('No Activity found to handle Intent');
});
