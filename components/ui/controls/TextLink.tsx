import { StyleSheet } from 'react-native';

import { TouchTarget } from '@/components/ui/controls/TouchTarget';
import { AppText } from '@/components/ui/text/AppText';

interface TextLinkProps {
  label: string;
  onPress: () => void;
}

export function TextLink({ label, onPress }: TextLinkProps) {
  return (
    <TouchTarget label={label} onPress={onPress} style={styles.root}>
      <AppText isCentered color="textSecondary" style={styles.text}>
        {label}
      </AppText>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  root: { justifyContent: 'center' },
  text: { textDecorationLine: 'underline' },
});
