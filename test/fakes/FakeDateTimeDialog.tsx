import { View } from 'react-native';

export function FakeDateTimeDialog({ isOpen, onConfirm, onClose }) {
  function pickValue(value) {
    onConfirm(value);
    onClose();
  }
  return isOpen ? <View testID="date-time-dialog" onPickValue={pickValue} /> : null;
}
