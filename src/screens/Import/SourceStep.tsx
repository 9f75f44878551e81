import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { DiscardDialog } from '@/components/DiscardDialog';
import { IconCircle } from '@/components/IconCircle';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { TextField } from '@/components/TextField';
import { MAX_MEGABYTES, MAX_ROW_COUNT } from '@/domain/import';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';

import { LastImportNotice } from './LastImportNotice';
import { SourceHelp } from './SourceHelp';
import type { SourceError } from './useImportSteps';
import { truncateText } from './useRowText';

interface SourceStepProps {
  error: SourceError | undefined;
  text: string;
  onChangeText: (text: string) => void;
  onSubmitText: () => void;
  onPaste: () => void;
  onChooseFile: () => void;
}

export function SourceStep(props: SourceStepProps) {
  const { error, text, onChangeText, onSubmitText, onPaste, onChooseFile } = props;
  const { t } = useTranslation();
  const hasText = text.trim() !== '';
  const guard = useDiscardGuard(hasText);

  return (
    <Screen
      header={<StackHeader title={t('trips.importTrips')} />}
      footer={hasText && <Button label={t('importTrips.reviewText')} onPress={onSubmitText} />}
    >
      {error ? (
        <Notice
          tone="error"
          title={t('importTrips.errorTitle')}
          message={t(`importTrips.errors.${error.code}`, {
            rowNumber: error.rowNumber,
            header: truncateText(error.header ?? ''),
            maxMegabytes: MAX_MEGABYTES,
            maxRowCount: MAX_ROW_COUNT,
          })}
        />
      ) : (
        <AppText variant="bodyLarge" color="onSurfaceVariant">
          {t('importTrips.intro')}
        </AppText>
      )}
      <LastImportNotice />
      <RowGroup>
        <ListRow
          leading={<IconCircle name="content-paste" />}
          title={t('importTrips.paste')}
          subtitle={t('importTrips.pasteHint')}
          onPress={onPaste}
        />
        <ListRow
          leading={<IconCircle name="file-table-outline" />}
          title={t('importTrips.chooseFile')}
          subtitle={t('importTrips.chooseFileHint')}
          onPress={onChooseFile}
        />
      </RowGroup>
      <TextField
        label={t('importTrips.textLabel')}
        placeholder={t('importTrips.textPlaceholder')}
        value={text}
        onChangeText={onChangeText}
        autoCorrect={false}
        multiline
      />
      <SourceHelp />
      <DiscardDialog guard={guard} />
    </Screen>
  );
}
