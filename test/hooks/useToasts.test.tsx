import { act, renderHook } from '@testing-library/react-native';

import { ToastProvider, useShowToast, useVisibleToasts } from '@/hooks/ui/use-toasts';
import { advanceClock } from '@/test/support/actions/systemEvents';

test('keeps only a toast with an action after 2.5 seconds', async () => {
  const { result } = renderHook(() => ({ showToast: useShowToast(), toasts: useVisibleToasts() }), {
    wrapper: ToastProvider,
  });
  act(() => {
    result.current.showToast({ message: 'Saved' });
    result.current.showToast({ message: 'Deleted', action: { label: 'Undo', onPress: jest.fn() } });
  });

  await advanceClock(2500);

  expect(result.current.toasts).toMatchObject([{ message: 'Deleted' }]);
});
