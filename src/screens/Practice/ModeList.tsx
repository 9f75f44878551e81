import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import type { IconName } from '@/components/Icon';
import { IconCircle } from '@/components/IconCircle';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import type { Question } from '@/domain/practice/questionBank';
import type { PracticeMode } from '@/domain/practice/session';
import { useQuestions } from '@/hooks/useQuestions';

import { usePracticeActions } from './usePracticeActions';

interface ModeOption {
  mode: PracticeMode;
  icon: IconName;
  hint: string;
  questions: Question[];
}

interface ModeListProps {
  missedQuestions: Question[];
  hasUnfinishedSession: boolean;
}

export function ModeList({ missedQuestions, hasUnfinishedSession }: ModeListProps) {
  const { t } = useTranslation();
  const questions = useQuestions();
  const { startSession } = usePracticeActions();
  const [pendingOption, setPendingOption] = useState<ModeOption | null>(null);

  const missedHint =
    missedQuestions.length > 0
      ? t('practice.missedHint', { count: missedQuestions.length })
      : t('practice.noMissedHint');
  const options: ModeOption[] = [
    { mode: 'RANDOM20', icon: 'shuffle-variant', hint: t('practice.randomHint'), questions },
    { mode: 'ALL', icon: 'format-list-numbered', hint: t('practice.allHint'), questions },
    { mode: 'MISSED', icon: 'replay', hint: missedHint, questions: missedQuestions },
  ];

  function selectOption(option: ModeOption) {
    if (hasUnfinishedSession) setPendingOption(option);
    else startSession(option.mode, option.questions);
  }

  function confirmPendingOption() {
    if (pendingOption) startSession(pendingOption.mode, pendingOption.questions);
    setPendingOption(null);
  }

  return (
    <>
      <RowGroup>
        {options.map((option) => (
          <ListRow
            key={option.mode}
            leading={<IconCircle name={option.icon} />}
            title={t(`practice.modes.${option.mode}`)}
            subtitle={option.hint}
            onPress={option.questions.length > 0 ? () => selectOption(option) : undefined}
          />
        ))}
      </RowGroup>
      <ConfirmDialog
        isVisible={pendingOption !== null}
        title={t('practice.replaceTitle')}
        message={t('practice.replaceMessage')}
        confirmLabel={t('practice.replaceConfirm')}
        onConfirm={confirmPendingOption}
        onCancel={() => setPendingOption(null)}
      />
    </>
  );
}
