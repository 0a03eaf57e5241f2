import { StackScreen } from '@/components/ui/layout/StackScreen';

export function ShareCardScreen() {
  return <StackScreen title="ShareCard">{null}</StackScreen>;
}
