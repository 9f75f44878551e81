import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { bindField } from '@/components/bindField';
import { ButtonRow } from '@/components/ButtonRow';
import { CrossingRow } from '@/components/CrossingRow';
import { DeleteTripDialog } from '@/components/DeleteTripDialog';
import { DestinationRow } from '@/components/DestinationRow';
import { DiscardDialog } from '@/components/DiscardDialog';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { ReasonRow } from '@/components/ReasonRow';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { StackHeader } from '@/components/StackHeader';
import { TextField } from '@/components/TextField';
import type { PlannedTrip } from '@/domain/records/plannedTrip';
import { MAX_NOTE_LENGTH } from '@/domain/records/trip';
import type { TripWithCrossings } from '@/domain/trips/tripForm';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';

import { DatesSummary } from './DatesSummary';
import { TripEndFields } from './TripEndFields';
import { useTripForm } from './useTripForm';

interface TripFormProps {
  /** Undefined for a new trip. */
  original: TripWithCrossings | undefined;
  /** The plan that fills in a new trip, and that saving the trip removes. */
  plan: PlannedTrip | undefined;
}

export function TripForm({ original, plan }: TripFormProps) {
  const { t } = useTranslation();
  const { form, submitForm, startNextTrip } = useTripForm(original, plan);
  const guard = useDiscardGuard(form.dirty);
  const [isDeleting, setIsDeleting] = useState(false);
  const departureInput = useRef<TextInput>(null);
  const returnInput = useRef<TextInput>(null);

  async function saveAndClose() {
    if (await submitForm()) guard.closeScreen();
  }

  async function saveAndAddAnother() {
    if (!(await submitForm())) return;
    startNextTrip();
    departureInput.current?.focus();
  }

  const header = (
    <StackHeader
      title={original ? t('tripEditor.editTitle') : t('tripEditor.addTitle')}
      actions={
        original && (
          <IconButton
            icon="trash-can-outline"
            color="error"
            label={t('tripEditor.deleteTrip')}
            onPress={() => setIsDeleting(true)}
          />
        )
      }
    />
  );

  const isDisabled = form.isSubmitting;
  const saveButton = { label: t('common.save'), isDisabled, onPress: () => void saveAndClose() };
  const addButton = {
    label: t('tripEditor.saveAndAdd'),
    isDisabled,
    onPress: () => void saveAndAddAnother(),
  };
  const footer = <ButtonRow buttons={original ? [saveButton] : [addButton, saveButton]} />;

  return (
    <Screen header={header} footer={footer}>
      <TripEndFields
        form={form}
        end="departure"
        dateInputRef={departureInput}
        autoFocus={!original && !plan}
        onDateTyped={original ? undefined : () => returnInput.current?.focus()}
      />
      <TripEndFields form={form} end="return" dateInputRef={returnInput} />
      <DatesSummary form={form} />
      <RowGroup>
        <DestinationRow
          value={form.values.destination}
          onChange={(code) => void form.setFieldValue('destination', code)}
        />
        <ReasonRow
          title={t('trips.reason')}
          description={t('trips.reasonDescription')}
          value={form.values.reason}
          onChange={(reason) => void form.setFieldValue('reason', reason)}
        />
        <ListRow
          title={t('tripEditor.method')}
          value={t(`trips.method.${original?.trip.method ?? 'MANUAL'}`)}
        />
      </RowGroup>
      <TextField
        {...bindField(form, 'note')}
        label={t('common.optionalLabel', { label: t('tripEditor.note') })}
        hint={`${form.values.note.length}/${MAX_NOTE_LENGTH}`}
        maxLength={MAX_NOTE_LENGTH}
        multiline
      />
      {original && original.crossings.length > 0 && (
        <>
          <SectionHeader title={t('tripEditor.crossings')} />
          <RowGroup>
            {original.crossings.map((crossing) => (
              <CrossingRow key={crossing.id} crossing={crossing} />
            ))}
          </RowGroup>
        </>
      )}
      {original && isDeleting && (
        <DeleteTripDialog
          trip={original.trip}
          title={t('tripEditor.deleteTitle')}
          onDelete={guard.closeScreen}
          onCancel={() => setIsDeleting(false)}
        />
      )}
      <DiscardDialog guard={guard} />
    </Screen>
  );
}
