import {createContext, useContext} from 'react';

import {themes, type Theme} from './themes';

export const ThemeContext = createContext<Theme>(themes.light.page);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
