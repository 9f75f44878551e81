import { useTranslation } from 'react-i18next';

import { TRIP_REASONS, type TripReason } from '@/domain/records/trip';

import { ChoiceRow } from './ChoiceRow';

interface ReasonRowProps {
  title: string;
  description: string;
  value: TripReason | null;
  onChange: (reason: TripReason | null) => void;
}

export function ReasonRow(rowProps: ReasonRowProps) {
  const { t } = useTranslation();
  const options = [
    { value: null, label: t('trips.noReason') },
    ...TRIP_REASONS.map((reason) => ({ value: reason, label: t(`trips.reasons.${reason}`) })),
  ];
  return <ChoiceRow {...rowProps} options={options} />;
}
