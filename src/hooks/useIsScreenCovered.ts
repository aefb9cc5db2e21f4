import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useState } from 'react';

/** Whether the screen lost focus after the caller mounted. Always false outside a screen. */
export function useIsScreenCovered(): boolean {
  const navigation = use(NavigationContext);
  const [isCovered, setIsCovered] = useState(false);

  useEffect(() => navigation?.addListener('blur', () => setIsCovered(true)), [navigation]);
  useEffect(() => navigation?.addListener('focus', () => setIsCovered(false)), [navigation]);

  return isCovered;
}
