import { StackScreen } from '@/components/ui/layout/StackScreen';

export function PhotoReadScreen() {
  return <StackScreen title="PhotoRead">{null}</StackScreen>;
}
