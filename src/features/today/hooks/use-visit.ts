import { useNavigation } from '@react-navigation/native';
import { useEffect, useReducer } from 'react';
import { usePorts } from '../../../services/services-context';

/** A number that rises each time the person comes to the screen afresh, when things may move. */
export function useVisit(): number {
  const navigation = useNavigation();
  const { clock, device } = usePorts();
  const [visit, arrive] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const stops = [
      navigation.addListener('focus', arrive),
      device.onForeground(arrive),
      clock.onJump(arrive),
    ];
    return () => stops.forEach(stop => stop());
  }, [navigation, device, clock]);
  return visit;
}
