import { createContext, use, useMemo, type PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';

import { useAppSelector } from '@/store/hooks';

import { palettes, type ColorScheme, type Palette } from './palettes';

const SchemeContext = createContext<ColorScheme>('light');

export function ThemeProvider({ children }: PropsWithChildren) {
  const themeMode = useAppSelector((state) => state.settings.themeMode);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = themeMode === 'system' ? systemScheme : themeMode;
  return <SchemeContext value={scheme}>{children}</SchemeContext>;
}

export function useTheme(): { scheme: ColorScheme; colors: Palette } {
  const scheme = use(SchemeContext);
  return { scheme, colors: palettes[scheme] };
}

export function useStyles<Styles>(
  createStyles: (colors: Palette) => Styles,
): Styles {
  const { colors } = useTheme();
  return useMemo(() => createStyles(colors), [createStyles, colors]);
}
