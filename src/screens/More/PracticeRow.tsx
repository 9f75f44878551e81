import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import { getSessionScore } from '@/domain/practice/scores';
import { useQuestions } from '@/hooks/useQuestions';
import { useAppSelector } from '@/store/hooks';
import { selectFinishedSessions } from '@/store/practice/selectors';

export function PracticeRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const questions = useQuestions();
  const lastSession = useAppSelector(selectFinishedSessions).at(-1);

  return (
    <ListRow
      icon="school-outline"
      title={t('practice.title')}
      value={lastSession && t('practice.lastScore', getSessionScore(lastSession, questions))}
      onPress={() => navigation.navigate('Practice')}
    />
  );
}
