import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { DiscardDialog } from '@/components/DiscardDialog';
import { DocumentFields } from '@/components/DocumentFields';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import type { ScannedDocument } from '@/domain/records/scannedDocument';
import { useDocumentForm } from '@/hooks/useDocumentForm';
import { useSaveRecords } from '@/hooks/useSaveRecords';
import { useToast } from '@/hooks/useToast';

interface RenameFormProps {
  document: ScannedDocument;
  onClose: () => void;
}

export function RenameForm({ document, onClose }: RenameFormProps) {
  const { t } = useTranslation();
  const saveRecords = useSaveRecords();
  const showToast = useToast();
  const form = useDocumentForm(document, async (details) => {
    if (!(await saveRecords({ upsert: { documents: [{ ...document, ...details }] } }))) return;
    showToast({ message: t('documentViewer.renamed') });
    onClose();
  });
  const [isPromptVisible, setIsPromptVisible] = useState(false);

  // The form shares the viewer's route, so going back closes the form and keeps the route.
  usePreventRemove(true, () => (form.dirty ? setIsPromptVisible(true) : onClose()));
  const guard = {
    isPromptVisible,
    discardChanges: onClose,
    keepEditing: () => setIsPromptVisible(false),
    closeScreen: onClose,
  };

  return (
    <Screen
      header={<StackHeader title={t('documentViewer.rename')} />}
      footer={
        <Button
          label={t('common.save')}
          isDisabled={form.isSubmitting}
          onPress={() => void form.submitForm()}
        />
      }
    >
      <DocumentFields form={form} autoFocus />
      <DiscardDialog guard={guard} />
    </Screen>
  );
}
