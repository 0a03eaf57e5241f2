import { StackScreen } from '@/components/ui/layout/StackScreen';

export function RecoveryScreen() {
  return <StackScreen title="Recovery">{null}</StackScreen>;
}
