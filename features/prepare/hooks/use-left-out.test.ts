import { act, renderHook } from '@testing-library/react-native';
import { useState } from 'react';
import { useBringingBack } from './use-left-out';

const speck = (x) => ({ target: { place: { x, y: 0.5 }, rgb: '#000000', reach: 'part' } });

test('"Sew all" is taken back in one tap, and what came back before it stays', () => {
  const { result } = renderHook(() => {
    const [{ element }, change] = useState({ element: { edits: [] } });
    return { element, ...useBringingBack({ element, change }) };
  });
  act(() => result.current.bringBack([speck(0.1)]));
  act(() => result.current.bringBack([speck(0.3), speck(0.5), speck(0.7)]));
  act(() => result.current.undoBringBack());
  expect(result.current.element.edits).toMatchObject([speck(0.1)]);
});
