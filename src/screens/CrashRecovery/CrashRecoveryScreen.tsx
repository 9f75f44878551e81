import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { StateMessage } from '@/components/StateMessage';
import { useServices } from '@/hooks/useServices';

interface CrashRecoveryScreenProps {
  error: unknown;
  onReload: () => void;
}

export function CrashRecoveryScreen({ error, onReload }: CrashRecoveryScreenProps) {
  const { t } = useTranslation();
  const { crashReporter } = useServices();

  useEffect(() => crashReporter.reportError(error), [crashReporter, error]);

  return (
    <Screen>
      <StateMessage
        icon="alert-circle-outline"
        title={t('account.crash.title')}
        message={t('account.crash.message')}
      >
        <Button icon="refresh" label={t('account.crash.reload')} onPress={onReload} />
      </StateMessage>
    </Screen>
  );
}
