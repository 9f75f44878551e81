import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { StateMessage } from '@/components/StateMessage';
import { useSignOut } from '@/hooks/useSignOut';

export function ReadErrorScreen({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  const signOut = useSignOut();

  return (
    <Screen>
      <StateMessage
        icon="database-alert-outline"
        title={t('storage.readFailedTitle')}
        message={t('storage.readFailedMessage')}
      >
        <Button label={t('common.retry')} onPress={onRetry} />
        <Button variant="text" label={t('more.signOut')} onPress={signOut} />
      </StateMessage>
    </Screen>
  );
}
