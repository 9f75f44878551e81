import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal } from 'react-native';

import { bindField } from '@/components/bindField';
import { ButtonRow } from '@/components/ButtonRow';
import { DateField } from '@/components/DateField';
import { DestinationRow } from '@/components/DestinationRow';
import { DiscardDialog } from '@/components/DiscardDialog';
import { Notice } from '@/components/Notice';
import { ReasonRow } from '@/components/ReasonRow';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { SwitchRow } from '@/components/SwitchRow';
import { TextField } from '@/components/TextField';
import { applyRowForm, checkRowForm, toRowFormValues } from '@/domain/import';
import type { ImportRow, ReviewedRow, RowDefaults } from '@/domain/import';
import { MAX_NOTE_LENGTH } from '@/domain/records/trip';
import { useAppForm } from '@/hooks/useAppForm';
import { useAppSelector } from '@/store/hooks';
import { selectReviewContext } from '@/store/import/selectors';

import { truncateText, useRowText } from './useRowText';

const MAX_SOURCE_TEXT_LENGTH = 400;

interface RowEditorProps {
  reviewedRow: ReviewedRow;
  defaults: RowDefaults;
  onChange: (row: ImportRow) => void;
  onClose: () => void;
}

export function RowEditor({ reviewedRow, defaults, onChange, onClose }: RowEditorProps) {
  const { t } = useTranslation();
  const { describeRowProblem } = useRowText();
  const context = useAppSelector(selectReviewContext);
  const [isPromptVisible, setIsPromptVisible] = useState(false);
  const { row, status } = reviewedRow;

  const { form, submitForm } = useAppForm({
    initialValues: toRowFormValues(row, defaults),
    checkValues: (values) => checkRowForm(values, context),
    async saveValues(values) {
      onChange(applyRowForm(row, values));
      return true;
    },
  });
  const { departureDate, returnDate, isOpen, destination, reason, note } = form.values;
  const isNoteTooLong = note.length > MAX_NOTE_LENGTH;
  const requestClose = () => (form.dirty ? setIsPromptVisible(true) : onClose());

  function discardChanges() {
    setIsPromptVisible(false);
    // iOS can't dismiss a modal in the same frame as the modal above it.
    requestAnimationFrame(onClose);
  }

  const title = t('importReview.row', { rowNumber: row.rowNumber });
  const footer = (
    <ButtonRow
      buttons={[
        { label: t('importReview.skip'), onPress: () => onChange({ ...row, isSkipped: true }) },
        {
          label: t('importReview.keep'),
          isDisabled: isNoteTooLong,
          onPress: () => void submitForm(),
        },
      ]}
    />
  );

  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={requestClose}
    >
      <Screen header={<StackHeader isModal title={title} onBack={requestClose} />} footer={footer}>
        <Notice
          tone={status === 'problem' ? 'warning' : 'info'}
          title={describeRowProblem(reviewedRow)}
          message={truncateText(row.sourceText, MAX_SOURCE_TEXT_LENGTH)}
        />
        <DateField
          {...bindField(form, 'departureDate')}
          label={t('tripEditor.departure.date')}
          suggestedDate={returnDate}
        />
        {!isOpen && (
          <DateField
            {...bindField(form, 'returnDate')}
            label={t('tripEditor.return.date')}
            suggestedDate={departureDate}
          />
        )}
        <RowGroup>
          {row.returnDate === null && (
            <SwitchRow
              title={t('importReview.stillAway')}
              value={isOpen}
              onChange={(value) => void form.setFieldValue('isOpen', value)}
            />
          )}
          <DestinationRow
            value={destination}
            onChange={(code) => void form.setFieldValue('destination', code)}
          />
          <ReasonRow
            title={t('trips.reason')}
            description={t('trips.reasonDescription')}
            value={reason}
            onChange={(value) => void form.setFieldValue('reason', value)}
          />
        </RowGroup>
        <TextField
          {...bindField(form, 'note')}
          label={t('common.optionalLabel', { label: t('tripEditor.note') })}
          hint={`${note.length}/${MAX_NOTE_LENGTH}`}
          error={isNoteTooLong ? t('validation.textTooLong') : undefined}
          multiline
        />
        <DiscardDialog
          guard={{
            isPromptVisible,
            discardChanges,
            keepEditing: () => setIsPromptVisible(false),
            closeScreen: onClose,
          }}
        />
      </Screen>
    </Modal>
  );
}
