import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ui/controls/ActionButton';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { NoticeBox } from '@/components/ui/feedback/NoticeBox';
import { useExclusiveTask } from '@/hooks/use-exclusive-task';
import { useAppDispatch } from '@/hooks/use-store';
import { retryLoad } from '@/store/backup/retryLoad';

export function RetryLoadCard() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  // The count changes the message, so that each failure is visible and announced.
  const [failureCount, setFailureCount] = useState(0);
  const { isRunning, startTask } = useExclusiveTask(
    () => dispatch(retryLoad()),
    () => setFailureCount((count) => count + 1),
  );

  return (
    <>
      <EmptyState
        icon="priority-high"
        title={t('recovery.title')}
        description={t('recovery.description')}
      >
        <ActionButton label={t('common.retry')} isBusy={isRunning} onPress={startTask} />
      </EmptyState>
      {failureCount > 0 && (
        <NoticeBox tone="danger" message={t('recovery.retryFailure', { attempt: failureCount })} />
      )}
    </>
  );
}
