import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconCircle } from '@/components/IconCircle';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { getLatestAnswers, getMissedAnswers } from '@/domain/practice/scores';
import { getTrend } from '@/domain/practice/trend';
import { useQuestions } from '@/hooks/useQuestions';
import { useAppSelector } from '@/store/hooks';
import {
  selectFinishedSessions,
  selectSessions,
  selectUnfinishedSessions,
} from '@/store/practice/selectors';
import { spacing } from '@/theme';

import { MasteryCard } from './MasteryCard';
import { ModeList } from './ModeList';
import { ResumeCard } from './ResumeCard';
import { TrendCard } from './TrendCard';

/** The content above the history list. */
export function Overview() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const questions = useQuestions();
  const sessions = useAppSelector(selectSessions);
  const unfinishedSessions = useAppSelector(selectUnfinishedSessions);
  const trend = getTrend(useAppSelector(selectFinishedSessions), questions);
  const latestAnswers = useMemo(() => getLatestAnswers(sessions, questions), [sessions, questions]);
  const hasUnfinishedSession = unfinishedSessions.length > 0;

  return (
    <View style={styles.overview}>
      {hasUnfinishedSession ? (
        unfinishedSessions.map((session) => <ResumeCard key={session.id} session={session} />)
      ) : (
        <MasteryCard latestAnswers={latestAnswers} />
      )}
      <ModeList
        missedQuestions={getMissedAnswers(latestAnswers).map(({ question }) => question)}
        hasUnfinishedSession={hasUnfinishedSession}
      />
      <RowGroup>
        <ListRow
          leading={<IconCircle name="book-open-variant" />}
          title={t('practice.browse')}
          subtitle={t('practice.browseHint')}
          onPress={() => navigation.navigate('QuestionBank')}
        />
      </RowGroup>
      {trend && <TrendCard trend={trend} />}
    </View>
  );
}

const styles = StyleSheet.create({ overview: { gap: spacing.md, paddingTop: spacing.xs } });
