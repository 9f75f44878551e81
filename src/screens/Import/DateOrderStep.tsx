import { usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { DaysAbsent } from '@/components/DaysAbsent';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { StateMessage } from '@/components/StateMessage';
import type { DateOrder, DateOrderQuestion } from '@/domain/import';
import { useFormatter } from '@/hooks/useFormatter';

interface DateOrderStepProps {
  question: DateOrderQuestion;
  onChoose: (dateOrder: DateOrder) => void;
  onBack: () => void;
}

export function DateOrderStep({ question, onChoose, onBack }: DateOrderStepProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  usePreventRemove(true, onBack);

  return (
    <Screen header={<StackHeader title={t('trips.importTrips')} />}>
      <StateMessage
        icon="calendar-question"
        title={t('importTrips.dateOrder.title', { text: question.exampleText })}
        message={t(`importTrips.dateOrder.${question.code}`)}
      />
      <RowGroup>
        {question.choices.map(({ dateOrder, exampleDate, daysAbsent }) => (
          <ListRow
            key={dateOrder}
            title={exampleDate ? formatDate(exampleDate) : t('importTrips.dateOrder.notADate')}
            subtitle={t(`importTrips.dateOrder.orders.${dateOrder}`)}
            figure={<DaysAbsent count={daysAbsent} />}
            hasChevron
            onPress={() => onChoose(dateOrder)}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
