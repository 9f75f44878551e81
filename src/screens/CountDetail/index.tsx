import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EstimateDisclaimer } from '@/components/EstimateDisclaimer';
import { Icon } from '@/components/Icon';
import { InfoTile, TileRow } from '@/components/InfoTile';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { WaitNotice } from '@/components/WaitNotice';
import { useFormatter } from '@/hooks/useFormatter';
import { useOpenUrl } from '@/hooks/useOpenUrl';
import { useAppSelector } from '@/store/hooks';
import { selectPresenceEstimate, selectRequiredProfile } from '@/store/presence/selectors';

import { PresenceSum } from './PresenceSum';
import { ResidencyObligation } from './ResidencyObligation';
import { SaferDates } from './SaferDates';

export function CountDetailScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateRange } = useFormatter();
  const openUrl = useOpenUrl();
  const { window } = useAppSelector(selectPresenceEstimate);
  const { excludedPeriods } = useAppSelector(selectRequiredProfile);

  return (
    <Screen header={<StackHeader title={t('home.howCounted')} />} footer={<EstimateDisclaimer />}>
      <TileRow>
        <InfoTile
          isHighlighted
          label={t('countDetail.window')}
          value={formatDateRange(window.startDate, window.endDate)}
          caption={t('countDetail.windowHint')}
        />
      </TileRow>
      <PresenceSum />
      <WaitNotice />
      <RowGroup>
        {excludedPeriods.length > 0 && (
          <ListRow
            icon="calendar-minus-outline"
            title={t('countDetail.excludedPeriods')}
            subtitle={excludedPeriods
              .map(({ startDate, endDate }) => formatDateRange(startDate, endDate))
              .join('\n')}
            onPress={() => navigation.navigate('Profile')}
          />
        )}
        <ListRow
          icon="calculator-variant-outline"
          title={t('countDetail.calculator')}
          subtitle={t('countDetail.calculatorHint')}
          trailing={<Icon name="open-in-new" size={20} />}
          onPress={() => openUrl(t('about.calculatorUrl'))}
        />
      </RowGroup>
      <SaferDates />
      <ResidencyObligation />
    </Screen>
  );
}
