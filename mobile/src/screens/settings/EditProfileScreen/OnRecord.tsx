import type { User } from '@arengo/contract/accounts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow, Text } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';

/** What the account and the membership rest on, which only the office corrects. */
export function OnRecord({
  user: { email, birth_date, tax_code },
}: {
  user: User;
}): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const facts = [
    { title: t('accounts.fields.email'), detail: email },
    {
      title: t('settings.profile.birthDate'),
      detail: birth_date && format.day(birth_date),
    },
    { title: t('settings.profile.taxCode'), detail: tax_code },
  ];
  if (!facts.some(({ detail }) => detail)) return null;

  return (
    <>
      <ListGroup title={t('settings.profile.onRecord')}>
        {facts.map(({ title, detail }) =>
          detail ? <ListRow key={title} title={title} detail={detail} /> : null,
        )}
      </ListGroup>
      <Text variant="small" color="muted">
        {t('settings.profile.howToCorrect')}
      </Text>
    </>
  );
}
