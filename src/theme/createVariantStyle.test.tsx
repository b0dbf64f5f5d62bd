import { renderHook } from '@testing-library/react-native';

import { createVariantStyle, ThemeProvider } from '.';

const useSurfaceStyle = createVariantStyle(({ colors }, surface: 'page' | 'card') => ({
  backgroundColor: colors[surface],
}));

it('builds a separate style for each scheme', () => {
  const wrapper = ({ children }) => <ThemeProvider scheme="dark">{children}</ThemeProvider>;
  renderHook(() => useSurfaceStyle('page'));

  const { result } = renderHook(() => useSurfaceStyle('page'), { wrapper });

  expect(result.current).toEqual({ backgroundColor: '#0B0F26' });
});

it('shares one style object between components of a variant', () => {
  const { result } = renderHook(() => [useSurfaceStyle('card'), useSurfaceStyle('card')]);

  expect(result.current[0]).toBe(result.current[1]);
});
