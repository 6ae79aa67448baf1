export const candidacies = {};
