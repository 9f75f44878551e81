import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { Notice } from '@/components/Notice';
import { getFirstStatusDate } from '@/domain/records/profile';
import { useFormatter } from '@/hooks/useFormatter';
import { useGetUser } from '@/hooks/useGetUser';
import { useSaveRecords } from '@/hooks/useSaveRecords';
import { useAppSelector } from '@/store/hooks';
import { selectPresenceEstimate, selectRequiredProfile } from '@/store/presence/selectors';
import { selectNeedsPastTrips } from '@/store/trips/selectors';

export function PastTripsPrompt() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatter();
  const saveRecords = useSaveRecords();
  const getUser = useGetUser();
  const profile = useAppSelector(selectRequiredProfile);
  const { prePr, pr } = useAppSelector(selectPresenceEstimate);
  const needsPastTrips = useAppSelector(selectNeedsPastTrips);
  const [isConfirming, setIsConfirming] = useState(false);
  if (!needsPastTrips) return null;

  const firstCountedDate = (prePr.range ?? pr.range)?.startDate ?? profile.prStartDate;

  function confirmNoPastTrips() {
    setIsConfirming(false);
    const historyConfirmedFrom = getFirstStatusDate(profile);
    void saveRecords({ upsert: { user: [{ ...getUser(), historyConfirmedFrom }] } });
  }

  return (
    <>
      <Notice
        tone="warning"
        icon="history"
        title={t('home.pastTrips.title')}
        message={t('home.pastTrips.message')}
        actions={[
          { label: t('home.pastTrips.none'), onPress: () => setIsConfirming(true) },
          { label: t('home.pastTrips.import'), onPress: () => navigation.navigate('Import') },
          { label: t('home.pastTrips.add'), onPress: () => navigation.navigate('TripEditor') },
        ]}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('home.pastTrips.confirmTitle')}
        message={t('home.pastTrips.confirmMessage', { date: formatDate(firstCountedDate) })}
        confirmLabel={t('home.pastTrips.confirm')}
        onConfirm={confirmNoPastTrips}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
