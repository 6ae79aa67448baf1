import { qrKindOf } from '@arengo/contract/core';
import type { VerifiedCard } from '@arengo/contract/door';
import { spacedCardNumber } from '@arengo/contract/membership';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { messageOf, unreachableError } from '../../../api/apiError';
import { useVerifyCardMutation } from '../../../api/door.api';
import { useIsOnline } from '../../../hooks/useConnection';
import { useFormat } from '../../../hooks/useFormat';
import type { Wording } from '../VerdictView';

interface CardCheck {
  wording?: Wording;
  isChecking: boolean;
  check(token: string): Promise<void>;
  dismiss(): void;
}

export function useCardCheck(): CardCheck {
  const { t } = useTranslation();
  const format = useFormat();
  const isOnline = useIsOnline();
  const [verify, { isLoading }] = useVerifyCardMutation();
  const [wording, setWording] = useState<Wording>();

  function describe({
    status,
    holder_name,
    card_number,
    expires_at,
    year,
  }: VerifiedCard): Wording {
    const number = t('door.card.number', {
      number: spacedCardNumber(card_number),
    });
    return {
      colour: (
        {
          active: 'green',
          coming: 'amber',
          expired: 'red',
          revoked: 'red',
        } as const
      )[status],
      title: t(`door.card.${status}.title`),
      holder: holder_name,
      lines: [
        number,
        t(`door.card.${status}.detail`, { day: format.day(expires_at), year }),
      ],
    };
  }

  async function judge(qr_token: string): Promise<Wording> {
    if (qrKindOf(qr_token) === 'ticket')
      return {
        colour: 'amber',
        title: t('door.card.ticket.title'),
        lines: [t('door.card.ticket.detail')],
      };
    if (!isOnline) throw unreachableError();
    const { card } = await verify({ body: { qr_token } }).unwrap();
    return card
      ? describe(card)
      : {
          colour: 'red',
          title: t('door.results.unknown_code'),
          lines: [t('door.card.unknown')],
        };
  }

  return {
    wording,
    isChecking: isLoading,
    async check(token) {
      setWording(undefined);
      setWording(
        await judge(token).catch((error): Wording => ({
          colour: 'amber',
          title: t('door.card.cannotCheck'),
          lines: [messageOf(error)],
        })),
      );
    },
    dismiss: () => setWording(undefined),
  };
}
