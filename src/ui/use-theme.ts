import { createContext, use } from 'react';
import { useColorScheme } from 'react-native';
import { palettes, type Colours } from './theme';

type Scheme = keyof typeof palettes;

export const ChosenTheme = createContext<Scheme | 'system'>('system');

export function useScheme(): Scheme {
  const chosen = use(ChosenTheme);
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  return chosen === 'system' ? system : chosen;
}

export function useColours(): Colours {
  return palettes[useScheme()];
}
