import { useTranslation } from 'react-i18next';

import { NoticeBox } from '@/components/ui/feedback/NoticeBox';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { retrySave } from '@/store/persistence/saveListeners';

export function SaveFailureNotice() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasSaveFailed = useAppSelector((state) => state.persistence.hasSaveFailed);
  if (!hasSaveFailed) return null;

  return (
    <NoticeBox
      tone="danger"
      message={t('common.saveFailure.message')}
      action={{ label: t('common.retryShort'), onPress: () => dispatch(retrySave()) }}
    />
  );
}
