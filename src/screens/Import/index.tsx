import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { StateMessage } from '@/components/StateMessage';

import { DateOrderStep } from './DateOrderStep';
import { ReviewStep } from './ReviewStep';
import { SavedStep } from './SavedStep';
import { SourceStep } from './SourceStep';
import { useImportSteps } from './useImportSteps';

export function ImportScreen() {
  const { t } = useTranslation();
  const { step, readFile, readClipboard, readText, saveTrips, returnToSource } = useImportSteps();
  const [typedText, setTypedText] = useState('');

  switch (step.name) {
    case 'SOURCE':
      return (
        <SourceStep
          error={step.error}
          text={typedText}
          onChangeText={setTypedText}
          onSubmitText={() => readText(typedText)}
          onPaste={readClipboard}
          onChooseFile={readFile}
        />
      );
    case 'READING':
    case 'SAVING':
      return (
        <Screen header={<StackHeader title={t('trips.importTrips')} />}>
          <StateMessage title={t(`importTrips.progress.${step.name}`)} />
        </Screen>
      );
    case 'DATE_ORDER':
      return (
        <DateOrderStep
          question={step.question}
          onChoose={(dateOrder) => readText(step.text, dateOrder)}
          onBack={returnToSource}
        />
      );
    case 'REVIEW':
      return <ReviewStep history={step.history} onSave={saveTrips} onBack={returnToSource} />;
    case 'SAVED':
      return <SavedStep onUndo={returnToSource} />;
  }
}
