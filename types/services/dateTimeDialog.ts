export interface DateTimeDialogProps {
  isOpen: boolean;
  mode: 'date' | 'time';
  title: string;
  initialValue: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onConfirm: (value: Date) => void;
  /** Called after `onConfirm` and on cancel. */
  onClose: () => void;
}
