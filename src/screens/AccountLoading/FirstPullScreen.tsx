import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { StateMessage } from '@/components/StateMessage';
import { useSignOut } from '@/hooks/useSignOut';
import { useAppDispatch } from '@/store/hooks';
import { requestSync } from '@/store/sync';

const ICONS = {
  LOADING: undefined,
  OFFLINE: 'cloud-off-outline',
  FAILED: 'cloud-alert-outline',
} as const;

export function FirstPullScreen({ status }: { status: keyof typeof ICONS }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const signOut = useSignOut();

  return (
    <Screen>
      <StateMessage
        icon={ICONS[status]}
        title={t(`sync.firstPull.${status}.title`)}
        message={t(`sync.firstPull.${status}.message`)}
      >
        {status !== 'LOADING' && (
          <Button label={t('common.retry')} onPress={() => dispatch(requestSync())} />
        )}
        <Button variant="text" label={t('more.signOut')} onPress={signOut} />
      </StateMessage>
    </Screen>
  );
}
