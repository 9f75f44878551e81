import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconCircle } from '@/components/IconCircle';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';
import { useFormatter } from '@/hooks/useFormatter';
import { useAppSelector } from '@/store/hooks';
import { selectRequiredProfile } from '@/store/presence/selectors';

import { AppearanceRow } from './AppearanceRow';
import { ExportRow } from './ExportRow';
import { LanguageRow } from './LanguageRow';
import { PracticeRow } from './PracticeRow';
import { ReminderRow } from './ReminderRow';
import { SignOutRow } from './SignOutRow';

export function MoreScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatter();
  const { prStartDate } = useAppSelector(selectRequiredProfile);

  return (
    <Screen header={<TabHeader title={t('tabs.More')} />}>
      <RowGroup>
        <ListRow
          leading={<IconCircle name="account" size={52} />}
          title={t('profile.title')}
          subtitle={t('more.profileSubtitle', { date: formatDate(prStartDate) })}
          onPress={() => navigation.navigate('Profile')}
        />
      </RowGroup>
      <RowGroup>
        <PracticeRow />
        <ListRow
          icon="printer-outline"
          title={t('more.reports')}
          onPress={() => navigation.navigate('Reports')}
        />
        <ListRow
          icon="tray-arrow-down"
          title={t('trips.importTrips')}
          onPress={() => navigation.navigate('Import')}
        />
        <ExportRow />
      </RowGroup>
      <RowGroup>
        <ReminderRow />
        <AppearanceRow />
        <LanguageRow />
        <ListRow
          icon="information-outline"
          title={t('more.about')}
          onPress={() => navigation.navigate('About')}
        />
      </RowGroup>
      <RowGroup>
        <SignOutRow />
        <ListRow
          icon="trash-can-outline"
          color="error"
          title={t('more.deleteAccount')}
          hasChevron={false}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
    </Screen>
  );
}
