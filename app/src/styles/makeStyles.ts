import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { lightTheme, type Theme } from './theme';

export const ThemeContext = createContext(lightTheme);

export const useTheme = (): Theme => useContext(ThemeContext);

/** Makes a component's `useStyles`, which builds each theme's sheet once. */
export const makeStyles = <Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles,
): (() => Styles) => {
  const sheetFor = weakMapMemoize((theme: Theme) =>
    StyleSheet.create(build(theme)),
  );
  const useStyles = () => sheetFor(useTheme());
  return useStyles;
};
