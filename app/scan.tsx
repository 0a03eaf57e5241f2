import { StackScreen } from '@/components/ui/layout/StackScreen';

export function ScanScreen() {
  return <StackScreen title="Scan">{null}</StackScreen>;
}
