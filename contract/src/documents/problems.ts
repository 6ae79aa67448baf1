import { defineProblems } from '../core';

export const documentProblems = defineProblems({
  pdf_cut_short: {
    status: 400,
    en: 'This PDF is incomplete. Download or export it again.',
    it: 'Questo PDF è incompleto. Scaricalo o esportalo di nuovo.',
  },
});
