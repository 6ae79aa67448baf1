import { languageSchema, type Localized } from '@arengo/contract/core';
import { Button } from '@mui/material';
import type { ReactElement } from 'react';
import { queryClient } from '../api/queryClient';
import { Row } from '../components/Row';
import { commonTexts } from '../i18n/commonTexts';
import { chosenLanguage, useLanguage, useTexts } from '../i18n/language';
import { colors } from '../theme/tokens';

const OWN_NAMES: Localized = { en: 'English', it: 'Italiano' };

export function LanguageSwitch(): ReactElement {
  const t = useTexts(commonTexts);
  const current = useLanguage();
  return (
    <Row role="group" aria-label={t.language} spacing={0.5}>
      {languageSchema.options.map((language) => (
        <Button
          key={language}
          lang={language}
          variant="text"
          size="small"
          aria-pressed={language === current}
          onClick={() => {
            chosenLanguage.set(language);
            // The server words previews and reports.
            void queryClient.invalidateQueries();
          }}
          sx={{
            flex: 1,
            color: colors.onBrandSoft,
            '&:hover, &[aria-pressed=true]': {
              color: colors.onBrand,
              bgcolor: colors.onBrandWash,
            },
          }}
        >
          {OWN_NAMES[language]}
        </Button>
      ))}
    </Row>
  );
}
