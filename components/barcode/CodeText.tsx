import type { TextProps } from 'react-native';

import { AppText } from '@/components/ui/text/AppText';
import { groupCodeDigits } from '@/domain/barcode/codeText';

interface CodeTextProps extends TextProps {
  code: string;
}

export function CodeText({ code, ...textProps }: CodeTextProps) {
  return (
    <AppText isCentered variant="code" color="primary" {...textProps}>
      {groupCodeDigits(code)}
    </AppText>
  );
}
