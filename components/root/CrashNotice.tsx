import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { ActionButton } from '@/components/ui/controls/ActionButton';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { SPACING } from '@/constants/layout';
import { useScreenInsets } from '@/hooks/ui/use-screen-insets';

interface CrashNoticeProps {
  onRetry: () => void;
}

export function CrashNotice({ onRetry }: CrashNoticeProps) {
  const { t } = useTranslation();
  const { top, bottom } = useScreenInsets();
  return (
    <ScrollView contentContainerStyle={[styles.body, { paddingTop: top, paddingBottom: bottom }]}>
      <EmptyState
        icon="priority-high"
        title={t('common.crash.title')}
        description={t('common.crash.description')}
      >
        <ActionButton label={t('common.retry')} onPress={onRetry} />
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  body: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: SPACING.lg },
});
