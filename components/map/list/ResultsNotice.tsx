import { useTranslation } from 'react-i18next';

import { NoticeBox } from '@/components/ui/feedback/NoticeBox';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { retryQuery } from '@/store/machines/machinesSlice';
import { selectResultsWarning } from '@/store/machines/resultSelectors';

export function ResultsNotice() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const warning = useAppSelector(selectResultsWarning);
  const queryFailure = useAppSelector((state) => state.machines.queryFailure);
  const isRetryBlocked = useAppSelector((state) => state.machines.isRetryBlocked);

  if (warning === 'noLocation') {
    return <NoticeBox tone="neutral" icon="location-off" message={t('map.notice.noLocation')} />;
  }
  if (!warning || !queryFailure) return null;

  const retryAction = { label: t('common.retryShort'), onPress: () => dispatch(retryQuery()) };
  return (
    <NoticeBox
      tone="warning"
      icon="cloud-off"
      message={`${t(`map.notice.${queryFailure}`)} ${t(`map.notice.${warning}`)}`}
      action={isRetryBlocked ? undefined : retryAction}
    />
  );
}
