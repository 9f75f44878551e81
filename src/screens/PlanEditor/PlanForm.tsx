import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { bindField } from '@/components/bindField';
import { Button } from '@/components/Button';
import { DateField } from '@/components/DateField';
import { DeletePlanDialog } from '@/components/DeletePlanDialog';
import { DiscardDialog } from '@/components/DiscardDialog';
import { EstimateDisclaimer } from '@/components/EstimateDisclaimer';
import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { PresenceChart } from '@/components/PresenceChart';
import { Screen } from '@/components/Screen';
import { ShortfallNotices } from '@/components/ShortfallNotices';
import { SimulationTiles } from '@/components/SimulationTiles';
import { StackHeader } from '@/components/StackHeader';
import { TextField } from '@/components/TextField';
import { isValidDate } from '@/domain/dates';
import { MAX_LABEL_LENGTH, type PlannedTrip } from '@/domain/records/plannedTrip';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';

import { usePlanForm } from './usePlanForm';
import { usePlanPreview } from './usePlanPreview';

/** `original` is undefined for a new plan. */
export function PlanForm({ original }: { original: PlannedTrip | undefined }) {
  const { t } = useTranslation();
  const { planId, form, submitForm } = usePlanForm(original);
  const { input, simulation, daysAbsent } = usePlanPreview(planId, form.values);
  const guard = useDiscardGuard(form.dirty);
  const [isDeleting, setIsDeleting] = useState(false);
  const startInput = useRef<TextInput>(null);
  const endInput = useRef<TextInput>(null);
  const startField = bindField(form, 'startDate');
  const endField = bindField(form, 'endDate');

  function changeStartDate(text: string) {
    startField.onChangeText(text);
    const isTyped = isValidDate(text) && startInput.current?.isFocused();
    if (isTyped && endField.value === '') endInput.current?.focus();
  }

  async function saveAndClose() {
    if (await submitForm()) guard.closeScreen();
  }

  const header = (
    <StackHeader
      title={original ? t('planEditor.editTitle') : t('simulator.planTrip')}
      actions={
        original && (
          <IconButton
            icon="trash-can-outline"
            color="error"
            label={t('planEditor.deletePlan')}
            onPress={() => setIsDeleting(true)}
          />
        )
      }
    />
  );

  const footer = (
    <Button
      label={t('common.save')}
      isDisabled={form.isSubmitting}
      onPress={() => void saveAndClose()}
    />
  );

  return (
    <Screen header={header} footer={footer}>
      <DateField
        {...startField}
        ref={startInput}
        label={t('planEditor.startDate')}
        autoFocus={!original}
        onChangeText={changeStartDate}
      />
      <DateField
        {...endField}
        ref={endInput}
        label={t('planEditor.endDate')}
        suggestedDate={form.values.startDate}
      />
      <SimulationTiles input={input} simulation={simulation} />
      <ShortfallNotices simulation={simulation} />
      {daysAbsent !== null && (
        <Notice
          icon="calendar-check-outline"
          title={t('common.daysAbsent', { count: daysAbsent })}
          message={t('tripEditor.countExplanation')}
        />
      )}
      <TextField
        {...bindField(form, 'label')}
        label={t('common.optionalLabel', { label: t('planEditor.label') })}
        hint={`${form.values.label.length}/${MAX_LABEL_LENGTH}`}
        maxLength={MAX_LABEL_LENGTH}
        returnKeyType="done"
      />
      <PresenceChart input={input} simulation={simulation} />
      <EstimateDisclaimer />
      {original && isDeleting && (
        <DeletePlanDialog
          plan={original}
          onDelete={guard.closeScreen}
          onCancel={() => setIsDeleting(false)}
        />
      )}
      <DiscardDialog guard={guard} />
    </Screen>
  );
}
