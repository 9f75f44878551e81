import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChipGroup } from '@/components/ChipGroup';
import { SectionedList } from '@/components/SectionedList';
import type { ReviewedRow } from '@/domain/import';
import { spacing } from '@/theme';

import { ReviewRow } from './ReviewRow';
import { ReviewSummary } from './ReviewSummary';
import type { ImportReview } from './useImportReview';

/** A section with more rows hides the sections below it, so the list gets a filter. */
const LONG_SECTION_ROW_COUNT = 10;

interface ReviewListProps {
  review: ImportReview;
  isI94: boolean;
  onPressRow: (reviewedRow: ReviewedRow) => void;
}

export function ReviewList({ review, isI94, onPressRow }: ReviewListProps) {
  const { t } = useTranslation();
  const { sections, defaults } = review;
  const [selectedStatus, setSelectedStatus] = useState<ReviewedRow['status'] | null>(null);
  const hasFilter =
    sections.length > 1 && sections.some(({ rows }) => rows.length > LONG_SECTION_ROW_COUNT);
  // The chosen section disappears when its last row is fixed.
  const selectedSection = hasFilter
    ? sections.find(({ key }) => key === selectedStatus)
    : undefined;
  const visibleSections = useMemo(
    () => (selectedSection ? [selectedSection] : sections),
    [selectedSection, sections],
  );

  const filterOptions = sections.map(({ key, rows }) => ({
    value: key,
    label: t('importReview.filterOption', {
      title: t(`importReview.sections.${key}`),
      rowCount: rows.length,
    }),
  }));

  return (
    <SectionedList
      sections={visibleSections}
      header={
        <View style={styles.header}>
          <ReviewSummary review={review} isI94={isI94} />
          {hasFilter && (
            <ChipGroup
              label={t('importReview.filter')}
              options={[{ value: null, label: t('importReview.allRows') }, ...filterOptions]}
              value={selectedSection?.key ?? null}
              onChange={setSelectedStatus}
            />
          )}
        </View>
      }
      getHeader={({ key, rows }) => ({
        title: t(`importReview.sections.${key}`),
        detail: t(
          key === 'new' || key === 'problem' ? 'importReview.rowCount' : 'importReview.notAdded',
          { count: rows.length },
        ),
      })}
      getRowKey={({ index }) => String(index)}
      renderRow={(reviewedRow) => (
        <ReviewRow
          reviewedRow={reviewedRow}
          defaultDestination={defaults.destination}
          onPress={() => onPressRow(reviewedRow)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.md, paddingTop: spacing.xs } });
