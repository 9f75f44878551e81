import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { ProgressBar } from '@/components/ProgressBar';
import type { PracticeSession } from '@/domain/records/practiceSession';
import { spacing } from '@/theme';

import { usePracticeActions } from './usePracticeActions';

export function ResumeCard({ session }: { session: PracticeSession }) {
  const { t } = useTranslation();
  const { openSession, finishSessionEarly } = usePracticeActions();
  const [isConfirmingFinish, setIsConfirmingFinish] = useState(false);
  const count = session.chosenIndexes.length;
  const total = session.questionIds.length;

  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="titleLarge">
        {t('practice.inProgress', { mode: t(`practice.modes.${session.mode}`) })}
      </AppText>
      <ProgressBar progress={count / total} />
      <AppText color="onSurfaceVariant">{t('practice.answeredCount', { count, total })}</AppText>
      <Button label={t('practice.resume')} onPress={() => openSession(session)} />
      <Button
        variant="text"
        label={t('practice.finishEarly')}
        onPress={() => setIsConfirmingFinish(true)}
      />
      <ConfirmDialog
        isVisible={isConfirmingFinish}
        title={t('practice.finishTitle')}
        message={t('practice.finishMessage')}
        confirmLabel={t('practice.finishConfirm')}
        onConfirm={() => finishSessionEarly(session)}
        onCancel={() => setIsConfirmingFinish(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingBottom: spacing.sm } });
