import { renderHook } from '@testing-library/react-native';

import { useScrollIntoView } from '@/hooks/ui/use-scroll-into-view';

test.each([
  [72, 0],
  [300, 252],
])('reveals a view at %i dp with the scroll offset %i', (viewTop, expectedOffset) => {
  const { scrollViewRef, contentRef, revealView } = renderHook(useScrollIntoView).result.current;
  scrollViewRef.current = { scrollTo: jest.fn() };
  contentRef.current = {};

  revealView({ measureLayout: (_ancestor, onMeasure) => onMeasure(0, viewTop) });

  expect(scrollViewRef.current.scrollTo).toHaveBeenCalledWith({ y: expectedOffset });
});
