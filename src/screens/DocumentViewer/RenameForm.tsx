import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { DiscardDialog } from '@/components/DiscardDialog';
import { DocumentFields } from '@/components/DocumentFields';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import type { ScannedDocument } from '@/domain/records/scannedDocument';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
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
  const guard = useDiscardGuard(form.dirty);

  return (
    <Screen
      header={<StackHeader title={t('documentViewer.rename')} />}
      footer={
        <>
          <Button
            label={t('common.save')}
            isDisabled={form.isSubmitting}
            onPress={() => void form.submitForm()}
          />
          <Button variant="text" label={t('common.cancel')} onPress={onClose} />
        </>
      }
    >
      <DocumentFields form={form} autoFocus />
      <DiscardDialog guard={guard} />
    </Screen>
  );
}
