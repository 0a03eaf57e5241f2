import { StackScreen } from '@/components/ui/layout/StackScreen';

export function TillScreen() {
  return <StackScreen title="Till">{null}</StackScreen>;
}
