import { PromptCard, type PromptContent } from '@/components/ui/feedback/PromptCard';
import type { IconName } from '@/components/ui/graphics/AppIcon';
import { IconCircle } from '@/components/ui/graphics/IconCircle';

interface CapturePromptProps extends PromptContent {
  icon: IconName;
}

export function CapturePrompt({ icon, ...content }: CapturePromptProps) {
  return <PromptCard {...content} graphic={<IconCircle icon={icon} size={72} />} />;
}
