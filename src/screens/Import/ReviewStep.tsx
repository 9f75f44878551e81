import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { DiscardDialog } from '@/components/DiscardDialog';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { createTripFromRow, type ReviewedRow, type TravelHistory } from '@/domain/import';
import type { Trip } from '@/domain/records/trip';
import { useServices } from '@/hooks/useServices';

import { ReviewList } from './ReviewList';
import { RowEditor } from './RowEditor';
import { useImportReview } from './useImportReview';

interface ReviewStepProps {
  history: TravelHistory;
  onSave: (trips: Trip[]) => void;
  onBack: () => void;
}

export function ReviewStep({ history, onSave, onBack }: ReviewStepProps) {
  const { t } = useTranslation();
  const { idGenerator } = useServices();
  const review = useImportReview(history.rows);
  const { newRows, problemRows, beforeStatusCount, defaults } = review;
  const [editedRow, setEditedRow] = useState<ReviewedRow | null>(null);
  const [dialog, setDialog] = useState<'DISCARD' | 'UNRESOLVED' | null>(null);
  usePreventRemove(true, () => (review.isEdited ? setDialog('DISCARD') : onBack()));

  const closeDialog = () => setDialog(null);
  const saveNewRows = () =>
    onSave(newRows.map((row) => createTripFromRow(row, idGenerator.createId(), defaults)));

  const omittedCount = problemRows.length + beforeStatusCount;
  const omissionMessages = [
    problemRows.length > 0 && t('importReview.unresolvedMessage'),
    beforeStatusCount > 0 && t('importReview.beforeStatusMessage', { count: beforeStatusCount }),
  ].filter(Boolean);

  const footer = (
    <Button
      label={
        newRows.length > 0
          ? t('importReview.save', { count: newRows.length })
          : t('importReview.nothingNew')
      }
      isDisabled={newRows.length === 0}
      onPress={() => (omittedCount > 0 ? setDialog('UNRESOLVED') : saveNewRows())}
    />
  );

  return (
    <Screen
      isScrollable={false}
      header={<StackHeader title={t('importReview.title')} />}
      footer={footer}
    >
      <ReviewList review={review} isI94={history.format === 'I94'} onPressRow={setEditedRow} />
      {editedRow && (
        <RowEditor
          reviewedRow={editedRow}
          defaults={defaults}
          onChange={(changedRow) => {
            review.updateRows((row, index) => (index === editedRow.index ? changedRow : row));
            setEditedRow(null);
          }}
          onClose={() => setEditedRow(null)}
        />
      )}
      <ConfirmDialog
        isVisible={dialog === 'UNRESOLVED'}
        title={t('importReview.unresolvedTitle', { count: omittedCount })}
        message={omissionMessages.join('\n\n')}
        confirmLabel={t('importReview.importAnyway')}
        cancelLabel={t('importReview.keepReviewing')}
        onConfirm={saveNewRows}
        onCancel={closeDialog}
      />
      <DiscardDialog
        guard={{
          isPromptVisible: dialog === 'DISCARD',
          discardChanges: onBack,
          keepEditing: closeDialog,
          closeScreen: onBack,
        }}
      />
    </Screen>
  );
}
