import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EstimateDisclaimer } from '@/components/EstimateDisclaimer';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { StateMessage } from '@/components/StateMessage';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppSelector } from '@/store/hooks';
import { selectLastImportedTrips } from '@/store/import/importTrips';
import { selectHasWriteError } from '@/store/persistence';
import { selectPresenceEstimate } from '@/store/presence/selectors';

import { useUndoImport } from './useUndoImport';

export function SavedStep({ onUndo }: { onUndo: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const undoImport = useUndoImport();
  const count = useAppSelector(selectLastImportedTrips).length;
  const { eligibleDays } = useAppSelector(selectPresenceEstimate);
  const hasWriteError = useAppSelector(selectHasWriteError);
  const title = hasWriteError ? t('storage.writeFailedTitle') : t('importTrips.saved', { count });
  useAnnouncement(title);

  return (
    <Screen
      header={<StackHeader title={t('trips.importTrips')} />}
      footer={<Button label={t('common.done')} onPress={() => navigation.goBack()} />}
    >
      <StateMessage
        icon={hasWriteError ? 'alert-circle-outline' : 'check'}
        title={title}
        message={
          hasWriteError
            ? t('importTrips.notStored')
            : t('importTrips.savedMessage', { count: eligibleDays })
        }
      >
        <Button
          variant="text"
          label={t('importTrips.lastImport.undo')}
          onPress={() => {
            undoImport();
            onUndo();
          }}
        />
      </StateMessage>
      <EstimateDisclaimer />
    </Screen>
  );
}
