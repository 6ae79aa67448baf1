import type { OnlineProvider, PaymentPurpose } from '@arengo/contract/payments';
import {
  StackActions,
  useIsFocused,
  useNavigation,
} from '@react-navigation/native';
import {
  useEffect,
  useEffectEvent,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { useMovementQuery } from '../../../api/movement.api';
import {
  Button,
  EmptyState,
  FormError,
  Panel,
  Screen,
} from '../../../components';
import { checkoutWindow } from '../../../helpers/checkoutWindow';
import { showToast } from '../../../helpers/toast';
import { useFormat } from '../../../hooks/useFormat';
import { usePayment } from '../../../hooks/usePayment';
import { PriceTag, type Priced } from '../PriceTag';
import { DeskInstructions } from './DeskInstructions';
import { MethodChoice } from './MethodChoice';
import { Waiting } from './Waiting';

interface Props {
  purpose: PaymentPurpose;
  id: string;
  item: Priced;
  isPaid: boolean;
  /** Shown under the price while there is something to pay or wait for. */
  notice?: ReactNode;
  /** Shown in place of the ways to pay, once it is too late for them. */
  closed?: ReactNode;
  /** Fetches what was bought, so that the next screen opens on it. */
  reload(): unknown;
  onPaid(): void;
}

export function Checkout({
  purpose,
  id,
  item,
  notice,
  closed,
  ...order
}: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const movement = useMovementQuery().currentData;
  const { progress, open, error, pay, abandon } = usePayment(purpose, id);
  const [provider, setProvider] = useState<OnlineProvider>('card');
  const cents = open?.amount_cents ?? item.cents;
  const isPaid = order.isPaid || progress === 'succeeded';

  const hasOutcome = isPaid || progress === 'failed';
  useEffect(() => {
    if (hasOutcome) checkoutWindow.close();
  }, [hasOutcome]);

  const reload = useEffectEvent(async () => order.reload());
  const leave = useEffectEvent(() => {
    showToast(t('membership.payment.paid'));
    order.onPaid();
  });
  useEffect(() => {
    if (!isPaid || !isFocused) return;
    let isStillHere = true;
    void reload().then(() => isStillHere && leave());
    return () => {
      isStillHere = false;
    };
  }, [isPaid, isFocused]);

  function stage(): { body: ReactNode; footer?: ReactNode } {
    if (isPaid) {
      return {
        body: (
          <EmptyState
            tone="good"
            icon="checkmark"
            title={t('membership.payment.paid')}
            message={t('membership.payment.paidDetail')}
          />
        ),
      };
    }
    if (progress === 'created') {
      return {
        body: (
          <>
            {notice}
            <FormError message={error} />
            <Waiting />
          </>
        ),
        footer: !closed && (
          <>
            <Button
              write
              label={t('membership.payment.reopen')}
              onPress={() => pay(provider)}
            />
            <Button
              write
              variant="soft"
              label={t('membership.payment.abandon')}
              onPress={abandon}
            />
          </>
        ),
      };
    }
    if (closed) return { body: closed };
    if (movement && !movement.takes_online_payments) {
      return {
        body: <DeskInstructions movement={movement} />,
        footer: (
          <Button
            label={t('common.close')}
            onPress={() => navigation.dispatch(StackActions.popToTop())}
          />
        ),
      };
    }
    return {
      body: (
        <>
          {notice}
          <FormError message={error} />
          {progress === 'failed' && !error && (
            <Panel
              tone="bad"
              icon="alert-circle-outline"
              title={t('membership.payment.failed')}
              message={t('membership.payment.failedDetail')}
            />
          )}
          <MethodChoice value={provider} onChange={setProvider} />
        </>
      ),
      footer: (
        <Button
          write
          label={
            progress === 'failed'
              ? t('membership.payment.retry')
              : t('membership.payment.pay', { amount: format.money(cents) })
          }
          onPress={() => pay(provider)}
        />
      ),
    };
  }

  const { body, footer } = stage();
  return (
    <Screen title={t('membership.payment.title')} footer={footer}>
      <PriceTag {...item} cents={cents} />
      {body}
    </Screen>
  );
}
