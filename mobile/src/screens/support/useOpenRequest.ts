import type { SupportTopic } from '@arengo/contract/support';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useOpenSupportTicketMutation } from '../../api/support.api';
import { showToast } from '../../helpers/toast';

interface Request {
  topic: SupportTopic;
  body: string;
}

/** Sends a new request, and shows it in place of this screen. */
export function useOpenRequest(): (request: Request) => Promise<void> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [openTicket] = useOpenSupportTicketMutation();
  return async (body) => {
    const { id } = await openTicket({ body }).unwrap();
    showToast(t('support.sent'));
    if (navigation.isFocused())
      navigation.dispatch(StackActions.replace('SupportRequest', { id }));
  };
}
