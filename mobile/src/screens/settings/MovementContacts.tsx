import type { Movement } from '@arengo/contract/movement';
import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '../../components';

export function MovementContacts({
  movement: { name, contact_email, contact_phone, address },
}: {
  movement: Movement;
}): ReactElement | null {
  const { t } = useTranslation();
  if (!contact_email && !contact_phone && !address) return null;
  return (
    <ListGroup title={t('settings.groups.contacts', { movement: name })}>
      {contact_email ? (
        <ListRow
          icon="mail-outline"
          title={t('accounts.fields.email')}
          detail={contact_email}
          onPress={() => openURL(`mailto:${contact_email}`)}
        />
      ) : null}
      {contact_phone ? (
        <ListRow
          icon="call-outline"
          title={t('settings.profile.phone')}
          detail={contact_phone}
          onPress={() => openURL(`tel:${contact_phone.replace(/[^\d+]/g, '')}`)}
        />
      ) : null}
      {address ? (
        <ListRow
          icon="location-outline"
          title={t('settings.contacts.address')}
          detail={address}
        />
      ) : null}
    </ListGroup>
  );
}
