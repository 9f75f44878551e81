import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { createPdfFileName } from '@/domain/documents/fileName';
import type { ScannedDocument } from '@/domain/records/scannedDocument';
import { useAuthUser } from '@/hooks/useAccountSession';
import { useSaveRecords } from '@/hooks/useSaveRecords';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import { getAccountPaths } from '@/store/documents/paths';
import { useAppSelector } from '@/store/hooks';
import { selectIsOnline } from '@/store/sync';

import { DocumentDownload } from './DocumentDownload';
import { PdfPages } from './PdfPages';
import { ProblemMessage } from './ProblemMessage';

interface DocumentViewProps {
  document: ScannedDocument;
  onRename: () => void;
}

export function DocumentView({ document, onRename }: DocumentViewProps) {
  const { t } = useTranslation();
  const { files, shareSheet } = useServices();
  const navigation = useNavigation();
  const saveRecords = useSaveRecords();
  const showToast = useToast();
  const isOnline = useAppSelector(selectIsOnline);
  const uri = files.getUri(getAccountPaths(useAuthUser().id).getPdfPath(document.id));
  const [fileStatus, setFileStatus] = useState<'MISSING' | 'READY' | 'UNREADABLE'>(() =>
    files.exists(uri) ? 'READY' : 'MISSING',
  );
  const [isSharing, setIsSharing] = useState(false);
  const [isDeleting, setIsDeleting] = useState(false);

  function shareDocument() {
    setIsSharing(true);
    shareSheet
      .sharePdf(uri, createPdfFileName(document.title, t('documents.defaultFileName')))
      .catch(() => showToast({ message: t('documents.shareFailed') }))
      .finally(() => setIsSharing(false));
  }

  async function deleteDocument() {
    navigation.goBack();
    const isStored = await saveRecords({ remove: { documents: [document.id] } });
    if (isStored) showToast({ message: t('documentViewer.deleted') });
  }

  function renderContent() {
    if (fileStatus === 'UNREADABLE') return <ProblemMessage problem="UNREADABLE" />;
    if (fileStatus === 'READY') {
      const onError = () => setFileStatus('UNREADABLE');
      return <PdfPages uri={uri} pageCount={document.pageCount} onError={onError} />;
    }
    if (!isOnline) return <ProblemMessage problem="OFFLINE" />;
    return (
      // The key starts a new download when the other phone finishes its upload.
      <DocumentDownload
        key={document.remotePath}
        document={document}
        onDownloaded={() => setFileStatus('READY')}
      />
    );
  }

  const actions = (
    <>
      <IconButton icon="pencil-outline" label={t('documentViewer.rename')} onPress={onRename} />
      <IconButton
        icon="trash-can-outline"
        color="error"
        label={t('documentViewer.deleteDocument')}
        onPress={() => setIsDeleting(true)}
      />
    </>
  );

  return (
    <Screen
      isScrollable={fileStatus !== 'READY'}
      header={<StackHeader title={document.title} actions={actions} />}
      footer={
        fileStatus !== 'MISSING' && (
          <Button
            icon="share-variant-outline"
            label={t('documents.share')}
            isLoading={isSharing}
            onPress={shareDocument}
          />
        )
      }
    >
      {renderContent()}
      <ConfirmDialog
        isVisible={isDeleting}
        isDestructive
        title={t('documentViewer.deleteTitle')}
        message={t('documentViewer.deleteMessage', { title: document.title })}
        confirmLabel={t('common.delete')}
        onConfirm={() => void deleteDocument()}
        onCancel={() => setIsDeleting(false)}
      />
    </Screen>
  );
}
