import moment from 'moment';
import { useTranslation } from 'react-i18next';

import { DIRECTION_ICONS } from '@/components/CrossingRow';
import { IconCircle } from '@/components/IconCircle';
import { InfoTile, TileRow } from '@/components/InfoTile';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { StackHeader } from '@/components/StackHeader';
import { StateMessage } from '@/components/StateMessage';
import { TripRow } from '@/components/TripRow';
import { getUtcOffset } from '@/domain/dates';
import type { Crossing } from '@/domain/records/crossing';
import { isCrossingCorrected } from '@/domain/trips/tap';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';
import type { RootScreenProps } from '@/navigation/types';
import { useAppSelector } from '@/store/hooks';
import { selectRecordById } from '@/store/records/selectors';

function CrossingFacts({ crossing }: { crossing: Crossing }) {
  const { t } = useTranslation();
  const { links } = useServices();
  const { formatDate, formatTime } = useFormatter();
  const trip = useAppSelector((state) => selectRecordById(state, 'trips', crossing.tripId));
  const { direction, occurredAt, latitude, longitude, accuracyM, locationSource } = crossing;
  const offset = getUtcOffset(occurredAt);
  const tapDateTime = moment(crossing.tappedAt).utcOffset(offset).toISOString(true);

  return (
    <>
      <RowGroup>
        <ListRow
          leading={<IconCircle name={DIRECTION_ICONS[direction]} size={48} />}
          title={t(`crossing.direction.${direction}`)}
          subtitle={formatDate(occurredAt, 'longDate')}
        />
      </RowGroup>
      <TileRow>
        <InfoTile
          label={t('crossing.localTime')}
          value={formatTime(occurredAt)}
          caption={t('crossing.utcOffset', { offset })}
        />
        <InfoTile
          label={t('crossing.location')}
          value={t(`crossing.source.${locationSource}`)}
          caption={
            accuracyM === null
              ? undefined
              : t('crossing.accuracyValue', { meters: Math.ceil(accuracyM) })
          }
        />
      </TileRow>
      {latitude !== null && longitude !== null ? (
        <TileRow>
          <InfoTile
            label={t('crossing.coordinates')}
            value={`${latitude.toFixed(5)}, ${longitude.toFixed(5)}`}
          />
        </TileRow>
      ) : (
        <Notice
          icon="map-marker-off-outline"
          message={t('crossing.noLocationMessage')}
          actions={[
            { label: t('crossing.openSettings'), onPress: () => void links.openSettings() },
          ]}
        />
      )}
      {isCrossingCorrected(crossing) && (
        <Notice
          icon="pencil-outline"
          message={t('crossing.corrected', {
            date: formatDate(tapDateTime),
            time: formatTime(tapDateTime),
          })}
        />
      )}
      {trip && (
        <>
          <SectionHeader title={t('crossing.trip')} />
          <RowGroup>
            <TripRow trip={trip} />
          </RowGroup>
        </>
      )}
    </>
  );
}

export function CrossingDetailScreen({ route }: RootScreenProps<'CrossingDetail'>) {
  const { t } = useTranslation();
  const { crossingId } = route.params;
  const crossing = useAppSelector((state) => selectRecordById(state, 'crossings', crossingId));

  return (
    <Screen header={<StackHeader title={t('crossing.title')} />}>
      {crossing ? (
        <CrossingFacts crossing={crossing} />
      ) : (
        <StateMessage icon="trash-can-outline" title={t('crossing.missingTitle')} />
      )}
    </Screen>
  );
}
