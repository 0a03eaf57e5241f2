import { StackScreen } from '@/components/ui/layout/StackScreen';

export function AboutScreen() {
  return <StackScreen title="About">{null}</StackScreen>;
}
