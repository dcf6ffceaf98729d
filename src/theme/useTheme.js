import {createContext, useContext} from 'react';
import {StyleSheet} from 'react-native';
import {palettes} from './tokens.js';

export const SchemeContext = createContext('light');

export const useScheme = () => useContext(SchemeContext);

export const useColors = () => palettes[useScheme()];

/** Builds a style sheet for each theme once, and gives the hook that picks it. */
export const makeStyles = build => {
  const sheets = {
    light: StyleSheet.create(build(palettes.light)),
    dark: StyleSheet.create(build(palettes.dark)),
  };
  return function useStyles() {
    return sheets[useScheme()];
  };
};
