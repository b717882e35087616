/** Fixed by the guidelines for the Sign in with Apple and Sign in with Google buttons. */
export const providerButtonColors = {
  apple: {
    light: {background: '#000000', border: '#000000', content: '#FFFFFF'},
    dark: {background: '#FFFFFF', border: '#FFFFFF', content: '#000000'},
  },
  google: {
    light: {background: '#FFFFFF', border: '#747775', content: '#1F1F1F'},
    dark: {background: '#131314', border: '#8E918F', content: '#E3E3E3'},
  },
} as const;

export const googleLogoColors = {
  blue: '#4285F4',
  green: '#34A853',
  red: '#EA4335',
  yellow: '#FBBC05',
} as const;
