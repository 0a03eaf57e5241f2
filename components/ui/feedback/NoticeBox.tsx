import { MessageBar, type MessageBarContent } from '@/components/ui/feedback/MessageBar';
import type { IconName } from '@/components/ui/graphics/AppIcon';
import type { StatusTone } from '@/constants/palettes';
import { useAnnouncement } from '@/hooks/ui/use-announcement';
import { usePalette } from '@/hooks/ui/use-palette';

const TONE_ICONS: Record<StatusTone, IconName> = {
  neutral: 'info',
  warning: 'warning',
  danger: 'error',
  success: 'check-circle',
};

interface NoticeBoxProps extends MessageBarContent {
  /** A `danger` notice is also announced to screen readers. */
  tone: StatusTone;
}

export function NoticeBox({ tone, message, icon, action }: NoticeBoxProps) {
  const { text, fill, border } = usePalette().status[tone];
  useAnnouncement(tone === 'danger' ? message : undefined);
  return (
    <MessageBar
      message={message}
      icon={icon ?? TONE_ICONS[tone]}
      action={action}
      foregroundColor={text}
      style={{ backgroundColor: fill, borderColor: border }}
    />
  );
}
