import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { StateMessage } from '@/components/StateMessage';
import type { RootScreenProps } from '@/navigation/types';
import { useAppSelector } from '@/store/hooks';
import { selectRecordById } from '@/store/records/selectors';

import { DocumentView } from './DocumentView';
import { RenameForm } from './RenameForm';

export function DocumentViewerScreen({ route }: RootScreenProps<'DocumentViewer'>) {
  const { t } = useTranslation();
  const { documentId } = route.params;
  const document = useAppSelector((state) => selectRecordById(state, 'documents', documentId));
  const [isRenaming, setIsRenaming] = useState(false);

  if (!document) {
    return (
      <Screen header={<StackHeader title={t('documentViewer.title')} />}>
        <StateMessage
          icon="trash-can-outline"
          title={t('documentViewer.missingTitle')}
          message={t('documentViewer.missingMessage')}
        />
      </Screen>
    );
  }
  if (isRenaming) return <RenameForm document={document} onClose={() => setIsRenaming(false)} />;
  return <DocumentView key={documentId} document={document} onRename={() => setIsRenaming(true)} />;
}
