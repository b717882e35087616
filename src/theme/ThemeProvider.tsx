import type {ReactElement, ReactNode} from 'react';
import {useColorScheme} from 'react-native';

import type {Appearance} from '../store/preferencesSlice';
import {themes, type Surface} from './themes';
import {ThemeContext, useTheme} from './useTheme';

type ThemeProviderProps = {appearance: Appearance; children: ReactNode};

export function ThemeProvider({appearance, children}: ThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  return <ThemeContext value={themes[scheme].page}>{children}</ThemeContext>;
}

type SurfaceProviderProps = {surface: Surface; children: ReactNode};

/** Gives descendants the colours that are legible on `surface`. It draws no background. */
export function SurfaceProvider({surface, children}: SurfaceProviderProps): ReactElement {
  const {scheme} = useTheme();
  return <ThemeContext value={themes[scheme][surface]}>{children}</ThemeContext>;
}
