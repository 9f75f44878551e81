import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '@/components/Button';
import { DiscardDialog } from '@/components/DiscardDialog';
import { DocumentFields } from '@/components/DocumentFields';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { MAX_DOCUMENT_MEGABYTES, type DocumentDetails } from '@/domain/documents/documentDetails';
import { MAX_SCAN_PAGE_COUNT } from '@/domain/documents/scan';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useDocumentForm } from '@/hooks/useDocumentForm';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import { saveScan, type SaveFailure } from '@/store/documents/saveDocument';
import { useAppDispatch } from '@/store/hooks';

import { PageList } from './PageList';
import type { ScanPage, ScanPages } from './useScanPages';

const LIMITS = { maxPages: MAX_SCAN_PAGE_COUNT, maxMegabytes: MAX_DOCUMENT_MEGABYTES };

export function ReviewForm({ scan, pages }: { scan: ScanPages; pages: ScanPage[] }) {
  const { t } = useTranslation();
  const { links } = useServices();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  // A failure is shown until the pages that it applies to are edited.
  const [lastFailure, setLastFailure] = useState<{ code: SaveFailure; pages: ScanPage[] }>();
  const form = useDocumentForm({ title: '', category: 'TRAVEL' }, savePdf);
  const guard = useDiscardGuard(pages.length > 0 || form.dirty);

  async function savePdf(details: DocumentDetails) {
    const [firstUri, ...otherUris] = pages.map(({ uri }) => uri);
    if (firstUri === undefined) return;
    Keyboard.dismiss();
    showToast(null);
    setLastFailure(undefined);
    const result = await dispatch(saveScan([firstUri, ...otherUris], details));
    if ('failure' in result) return setLastFailure({ code: result.failure, pages });
    if (navigation.isFocused()) guard.closeScreen();
    showToast({ message: t('scanReview.saved') });
  }

  const hasTooManyPages = pages.length > MAX_SCAN_PAGE_COUNT;
  const saveFailure = lastFailure?.pages === pages ? lastFailure.code : undefined;
  const failure = hasTooManyPages ? 'TOO_MANY_PAGES' : saveFailure;

  return (
    <Screen
      header={<StackHeader title={t('scanReview.title')} />}
      footer={
        <>
          {failure && <Notice tone="error" message={t(`scanReview.failures.${failure}`, LIMITS)} />}
          <Button
            label={t(form.isSubmitting ? 'scanReview.saving' : 'scanReview.save')}
            isLoading={form.isSubmitting}
            isDisabled={pages.length === 0 || hasTooManyPages}
            onPress={() => void form.submitForm()}
          />
        </>
      }
    >
      <DocumentFields form={form} />
      <PageList
        pages={pages}
        insertPage={scan.insertPage}
        removePage={scan.removePage}
        isDisabled={form.isSubmitting}
      />
      {scan.problem && (
        <Notice
          tone="error"
          message={t(`scanReview.${scan.problem}Message`)}
          actions={
            scan.problem === 'denied'
              ? [{ label: t('scanReview.openSettings'), onPress: () => void links.openSettings() }]
              : []
          }
        />
      )}
      <Button
        variant="tonal"
        icon="plus"
        label={t('scanReview.addPages')}
        isLoading={scan.isScanning}
        isDisabled={form.isSubmitting}
        onPress={scan.addPages}
      />
      <DiscardDialog guard={guard} />
    </Screen>
  );
}
