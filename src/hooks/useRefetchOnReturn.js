import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

/** Refetches when the user comes back to the screen, for data that spans several resources. */
export function useRefetchOnReturn(refetch) {
  const navigation = useNavigation();
  const hasLeftRef = useRef(false);

  useEffect(
    () =>
      navigation.addListener('blur', () => {
        hasLeftRef.current = true;
      }),
    [navigation],
  );
  useEffect(
    () =>
      navigation.addListener('focus', () => {
        if (hasLeftRef.current) refetch();
      }),
    [navigation, refetch],
  );
}
