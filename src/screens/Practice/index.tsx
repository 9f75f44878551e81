import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { PracticeDisclaimer } from '@/components/PracticeDisclaimer';
import { Screen } from '@/components/Screen';
import { SectionedList } from '@/components/SectionedList';
import { StackHeader } from '@/components/StackHeader';
import { useAppSelector } from '@/store/hooks';
import { selectFinishedSessions } from '@/store/practice/selectors';
import { spacing } from '@/theme';

import { HistoryRow } from './HistoryRow';
import { Overview } from './Overview';

export function PracticeScreen() {
  const { t } = useTranslation();
  const sessions = useAppSelector(selectFinishedSessions);
  const sections = useMemo(() => [{ key: 'history', rows: [...sessions].reverse() }], [sessions]);

  return (
    <Screen isScrollable={false} header={<StackHeader title={t('practice.title')} />}>
      <SectionedList
        sections={sections}
        header={<Overview />}
        getHeader={() => ({ title: t('practice.history') })}
        getRowKey={(session) => session.id}
        renderRow={(session) => <HistoryRow session={session} />}
        footer={
          <>
            {sessions.length === 0 && (
              <Card style={styles.emptyHistory}>
                <AppText color="onSurfaceVariant">{t('practice.historyEmpty')}</AppText>
              </Card>
            )}
            <PracticeDisclaimer />
          </>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The negative margin cancels the list footer's padding, so the card sits where the rows would.
  emptyHistory: { marginTop: -spacing.lg, marginBottom: spacing.lg },
});
