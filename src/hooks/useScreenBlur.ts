import {NavigationContext} from '@react-navigation/native';
import {useContext, useEffect} from 'react';

/** Calls `onBlur` when the screen loses focus, the caller unmounts or `onBlur` is replaced. */
export function useScreenBlur(onBlur: () => void): void {
  const navigation = useContext(NavigationContext);
  useEffect(() => navigation?.addListener('blur', onBlur), [navigation, onBlur]);
  useEffect(() => onBlur, [onBlur]);
}
