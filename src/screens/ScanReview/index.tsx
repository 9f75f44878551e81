import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { StateMessage } from '@/components/StateMessage';
import { useServices } from '@/hooks/useServices';

import { ReviewForm } from './ReviewForm';
import { useScanPages } from './useScanPages';

export function ScanReviewScreen() {
  const { t } = useTranslation();
  const { links } = useServices();
  const scan = useScanPages();
  if (scan.pages) return <ReviewForm scan={scan} pages={scan.pages} />;

  const isDenied = scan.problem === 'denied';
  return (
    <Screen header={<StackHeader title={t('documents.scan')} />}>
      {scan.problem ? (
        <StateMessage
          icon={isDenied ? 'camera-off-outline' : 'alert-circle-outline'}
          title={t(`scanReview.${scan.problem}Title`)}
          message={t(`scanReview.${scan.problem}Message`)}
        >
          {isDenied && (
            <Button
              label={t('scanReview.openSettings')}
              onPress={() => void links.openSettings()}
            />
          )}
          <Button
            variant={isDenied ? 'text' : 'filled'}
            label={t('common.retry')}
            onPress={scan.addPages}
          />
        </StateMessage>
      ) : (
        <StateMessage title={t('scanReview.opening')} />
      )}
    </Screen>
  );
}
