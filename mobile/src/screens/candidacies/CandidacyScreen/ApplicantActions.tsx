import { isEditable, type Candidacy } from '@arengo/contract/candidacies';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isApiError } from '../../../api/apiError';
import { useWithdrawCandidacyMutation } from '../../../api/candidacies.api';
import { Button, ConfirmSheet } from '../../../components';
import { showError, showToast } from '../../../helpers/toast';
import { ActionPair } from '../ActionPair';

export function ApplicantActions({
  candidacy: { id, status },
}: {
  candidacy: Candidacy;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [withdraw] = useWithdrawCandidacyMutation();
  const [isAsking, setAsking] = useState(false);
  const askToWithdraw = {
    label: t('candidacies.withdrawal.action'),
    onPress: () => setAsking(true),
  };

  return (
    <>
      {isEditable(status) ? (
        <ActionPair
          lesser={askToWithdraw}
          main={{
            label: t(
              `candidacies.${status === 'draft' ? 'continueDraft' : 'editAndResubmit'}`,
            ),
            onPress: () => navigation.navigate('CandidacyForm', { id }),
          }}
        />
      ) : (
        <Button {...askToWithdraw} write variant="soft" />
      )}
      <ConfirmSheet
        danger
        write
        visible={isAsking}
        title={t('candidacies.withdrawal.title')}
        message={t('candidacies.withdrawal.message')}
        confirmLabel={t('candidacies.withdrawal.confirm')}
        cancelLabel={t('candidacies.withdrawal.keep')}
        onConfirm={async () => {
          const { error } = await withdraw({ params: { id } });
          // A refusal means that the status has moved on, which takes this sheet away.
          if (isApiError(error) && error.status === 409) showError(error);
          else if (error) throw error;
          else showToast(t('candidacies.withdrawal.done'));
        }}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
