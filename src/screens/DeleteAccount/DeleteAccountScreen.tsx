import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { TextField } from '@/components/TextField';
import { useAuthUser } from '@/hooks/useAccountSession';
import { useAppSelector } from '@/store/hooks';
import { selectIsOnline } from '@/store/sync';

import { DeletionProgress } from './DeletionProgress';

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const { email } = useAuthUser();
  const isOnline = useAppSelector(selectIsOnline);
  const [typedWord, setTypedWord] = useState('');
  const [hasStarted, setHasStarted] = useState(false);

  // A started deletion can't be cancelled: the server may already have removed records.
  usePreventRemove(hasStarted, () => {});
  if (hasStarted) return <DeletionProgress />;

  const word = t('account.deletion.confirmationWord');
  const canDelete = isOnline && typedWord.trim().toUpperCase() === word;

  return (
    <Screen
      header={<StackHeader title={t('account.deletion.title')} />}
      footer={
        <>
          {!isOnline && <Notice icon="cloud-off-outline" message={t('account.deletion.offline')} />}
          <Button
            variant="danger"
            label={t('account.deletion.submit')}
            isDisabled={!canDelete}
            onPress={() => setHasStarted(true)}
          />
        </>
      }
    >
      <Notice
        tone="warning"
        title={t('account.deletion.warningTitle')}
        message={t('account.deletion.warning', { email })}
      />
      <RowGroup>
        <ListRow isSecondary icon="map-marker-path" title={t('account.deletion.trips')} />
        <ListRow isSecondary icon="file-document-outline" title={t('account.deletion.documents')} />
        <ListRow isSecondary icon="account-outline" title={t('account.deletion.profile')} />
      </RowGroup>
      <TextField
        label={t('account.deletion.confirmationLabel', { word })}
        value={typedWord}
        onChangeText={setTypedWord}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
    </Screen>
  );
}
