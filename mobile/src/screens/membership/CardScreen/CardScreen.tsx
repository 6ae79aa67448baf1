import { fullName } from '@arengo/contract/accounts';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useOpenPaymentsQuery } from '../../../api/payments.api';
import { Button, Link, Panel, QueryView, Screen } from '../../../components';
import { useCard } from '../../../hooks/useCard';
import { usePaymentProgress } from '../../../hooks/usePaymentProgress';
import { useUser } from '../../../hooks/useSession';
import { CardNote } from './CardNote';
import { Invitation } from './Invitation';
import { IssuedCard } from './IssuedCard';
import { styles } from './styles';

function VisitorCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen
      title={t('common.tabs.Card')}
      footer={
        <Button
          write
          label={t('membership.invitation.join')}
          onPress={() => navigation.navigate('Membership')}
        />
      }
    >
      <Invitation />
      <View style={styles.signIn}>
        <Link
          label={t('membership.invitation.signIn')}
          onPress={() => navigation.navigate('Welcome')}
        />
      </View>
    </Screen>
  );
}

function OwnCard({ holder }: { holder: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { query, card, paidYears, yearsToBuy } = useCard();
  const underWay = useOpenPaymentsQuery().currentData?.items.find(
    (payment) => payment.purpose === 'membership' && payment.checkout_url,
  );
  usePaymentProgress(underWay?.id);

  function nextStep(): ReactNode {
    if (underWay) {
      return (
        <Button
          label={t('membership.card.resume')}
          onPress={() =>
            navigation.navigate('Payment', {
              purpose: 'membership',
              id: underWay.ref_id,
            })
          }
        />
      );
    }
    const [year] = yearsToBuy;
    if (!query.currentData || !year) return null;
    const action = card?.standing === 'coming' ? 'joinFor' : 'renew';
    return (
      <Button
        write
        label={
          card
            ? t(`membership.card.${action}`, { year })
            : t('membership.invitation.join')
        }
        onPress={() => navigation.navigate('Membership')}
      />
    );
  }

  const paymentNote = underWay && (
    <Panel
      tone="warn"
      icon="hourglass-outline"
      title={t('membership.card.underWay')}
      message={t('membership.ofYear', { year: underWay.subject })}
    />
  );

  return (
    <Screen
      title={t('common.tabs.Card')}
      onRefresh={query.refetch}
      footer={nextStep()}
    >
      <QueryView
        query={query}
        skeleton={
          <View
            accessible
            role="progressbar"
            aria-label={t('common.loading')}
            style={styles.skeleton}
          />
        }
      >
        {() =>
          card ? (
            <>
              <IssuedCard card={card} holder={holder} />
              {paymentNote ?? (
                <CardNote
                  card={card}
                  paidYears={paidYears}
                  yearsToBuy={yearsToBuy}
                />
              )}
            </>
          ) : (
            <>
              {paymentNote}
              <Invitation />
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}

export function CardScreen(): ReactElement {
  const user = useUser();
  return user ? <OwnCard holder={fullName(user)} /> : <VisitorCard />;
}
