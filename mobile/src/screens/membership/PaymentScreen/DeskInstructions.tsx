import type { Movement } from '@arengo/contract/movement';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Card, Text } from '../../../components';
import { styles } from './styles';

export function DeskInstructions({
  movement,
}: {
  movement: Movement;
}): ReactElement {
  const { t } = useTranslation();
  const { payment_instructions, address, contact_email, contact_phone } =
    movement;
  const contacts = [address, contact_email, contact_phone].filter(Boolean);
  return (
    <Card style={styles.instructions}>
      <Avatar icon="cash-outline" />
      <Text role="heading" variant="subheading" color="primary">
        {t('membership.payment.atDesk')}
      </Text>
      {/* Selectable, so that an account number can be copied. */}
      <Text selectable>
        {payment_instructions ?? t('membership.payment.askHow')}
      </Text>
      {contacts.length > 0 && (
        <Text selectable variant="small" color="textSoft">
          {contacts.join('\n')}
        </Text>
      )}
    </Card>
  );
}
