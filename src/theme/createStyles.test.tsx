import { renderHook } from '@testing-library/react-native';

import { createStyles, ThemeProvider } from '.';

const useStyles = createStyles(({ colors }) => ({ page: { backgroundColor: colors.page } }));

it('builds styles from the provided scheme', () => {
  const wrapper = ({ children }) => <ThemeProvider scheme="dark">{children}</ThemeProvider>;

  const { result } = renderHook(useStyles, { wrapper });

  expect(result.current.page.backgroundColor).toBe('#0B0F26');
});

it('shares one style object between components of a scheme', () => {
  expect(renderHook(useStyles).result.current).toBe(renderHook(useStyles).result.current);
});
