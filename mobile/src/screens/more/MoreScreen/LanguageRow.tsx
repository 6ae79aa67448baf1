import { languageSchema, type Localized } from '@arengo/contract/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CheckRow, ListGroup, ListRow, Sheet } from '../../../components';
import { showError } from '../../../helpers/toast';
import { useChooseLanguage, useLanguage } from '../../../hooks/useLanguage';

// Each in its own language, so that someone lost in the other can find it.
const NAMES: Localized = { en: 'English', it: 'Italiano' };

export function LanguageRow(): ReactElement {
  const { t } = useTranslation();
  const current = useLanguage();
  const choose = useChooseLanguage();
  const [isChoosing, setChoosing] = useState(false);

  return (
    <>
      <ListRow
        icon="language-outline"
        title={t('more.language')}
        detail={NAMES[current]}
        onPress={() => setChoosing(true)}
      />
      <Sheet
        visible={isChoosing}
        title={t('more.language')}
        onClose={() => setChoosing(false)}
      >
        <ListGroup plain>
          {languageSchema.options.map((language) => (
            <CheckRow
              key={language}
              role="radio"
              title={NAMES[language]}
              value={language === current}
              onChange={() => {
                setChoosing(false);
                choose(language).catch(showError);
              }}
            />
          ))}
        </ListGroup>
      </Sheet>
    </>
  );
}
