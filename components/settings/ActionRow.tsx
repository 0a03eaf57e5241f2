import { ActivityIndicator } from 'react-native';

import { RowLayout } from '@/components/settings/RowLayout';
import { TouchTarget } from '@/components/ui/controls/TouchTarget';
import { AppIcon, type IconName } from '@/components/ui/graphics/AppIcon';
import { AppText } from '@/components/ui/text/AppText';
import { usePalette } from '@/hooks/ui/use-palette';

interface ActionRowProps {
  icon: IconName;
  title: string;
  value?: string;
  description?: string;
  isBusy?: boolean;
  onPress: () => void;
}

export function ActionRow({ icon, title, value, description, isBusy, onPress }: ActionRowProps) {
  const palette = usePalette();
  return (
    <TouchTarget
      label={title}
      aria-valuetext={value}
      aria-busy={isBusy}
      accessibilityHint={description}
      onPress={onPress}
    >
      <RowLayout
        icon={icon}
        title={title}
        description={description}
        value={value !== undefined && <AppText color="textSecondary">{value}</AppText>}
        accessory={
          isBusy ? (
            <ActivityIndicator color={palette.text} />
          ) : (
            <AppIcon name="chevron-right" size={20} color={palette.textSecondary} />
          )
        }
      />
    </TouchTarget>
  );
}
