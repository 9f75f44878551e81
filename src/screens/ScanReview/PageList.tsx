import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeader } from '@/components/SectionHeader';
import { MAX_SCAN_PAGE_COUNT } from '@/domain/documents/scan';
import { useToast } from '@/hooks/useToast';

import { PageRow } from './PageRow';
import type { ScanPage, ScanPages } from './useScanPages';

interface PageListProps extends Pick<ScanPages, 'insertPage' | 'removePage'> {
  pages: ScanPage[];
  isDisabled: boolean;
}

export function PageList({ pages, insertPage, removePage, isDisabled }: PageListProps) {
  const { t } = useTranslation();
  const showToast = useToast();

  function removeWithUndo(page: ScanPage, index: number) {
    removePage(page);
    showToast({
      message: t('scanReview.removed', { number: index + 1 }),
      action: {
        label: t('common.undo'),
        onPress() {
          insertPage(page, index);
          showToast(null);
        },
      },
    });
  }

  return (
    <>
      <SectionHeader
        title={t('scanReview.pages')}
        detail={t('scanReview.pageCount', { value: pages.length, max: MAX_SCAN_PAGE_COUNT })}
      />
      {pages.length === 0 && <Notice message={t('scanReview.noPages')} />}
      <RowGroup>
        {pages.map((page, index) => (
          <PageRow
            key={page.id}
            uri={page.uri}
            index={index}
            isLast={index === pages.length - 1}
            isDisabled={isDisabled}
            onMove={(newIndex) => insertPage(page, newIndex)}
            onRemove={() => removeWithUndo(page, index)}
          />
        ))}
      </RowGroup>
    </>
  );
}
