import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import type { IconName } from '@/components/Icon';
import { StateMessage } from '@/components/StateMessage';
import { useAnnouncement } from '@/hooks/useAnnouncement';

const ICONS = {
  OFFLINE: 'cloud-off-outline',
  NOT_UPLOADED: 'cloud-clock-outline',
  DISK_FULL: 'harddisk-remove',
  FAILED: 'cloud-alert-outline',
  UNREADABLE: 'file-alert-outline',
} satisfies Record<string, IconName>;

interface ProblemMessageProps {
  problem: keyof typeof ICONS;
  onRetry?: () => void;
}

export function ProblemMessage({ problem, onRetry }: ProblemMessageProps) {
  const { t } = useTranslation();
  const title = t(`documentViewer.problems.${problem}.title`);
  useAnnouncement(title);
  return (
    <StateMessage
      icon={ICONS[problem]}
      title={title}
      message={t(`documentViewer.problems.${problem}.message`)}
    >
      {onRetry && <Button icon="refresh" label={t('common.retry')} onPress={onRetry} />}
    </StateMessage>
  );
}
