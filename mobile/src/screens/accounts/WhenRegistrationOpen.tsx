import { accountProblems } from '@arengo/contract/accounts';
import type { Movement } from '@arengo/contract/movement';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMovementQuery } from '../../api/movement.api';
import { EmptyState, QueryView } from '../../components';
import { useLanguage } from '../../hooks/useLanguage';

interface Props {
  children: (movement: Movement) => ReactNode;
}

/** Nobody can consent to a privacy notice that does not exist. */
export function WhenRegistrationOpen({ children }: Props): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const query = useMovementQuery();
  return (
    <QueryView query={query}>
      {(movement) =>
        movement.privacy_notice ? (
          children(movement)
        ) : (
          <EmptyState
            icon="hourglass-outline"
            title={t('accounts.register.closedTitle')}
            message={accountProblems.registration_closed[language]}
            action={{ label: t('common.retry'), onPress: query.refetch }}
          />
        )
      }
    </QueryView>
  );
}
