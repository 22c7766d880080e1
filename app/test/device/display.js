// Stands in for both expo-keep-awake and expo-screen-orientation.
import { act } from '@testing-library/react-native';
import { useEffect, useId } from 'react';

export const { Orientation } = jest.requireActual('expo-screen-orientation');

export const wakeLocks = new Set();
const listeners = new Set();

beforeEach(() => wakeLocks.clear());

export function useKeepAwake() {
  const tag = useId();
  useEffect(() => {
    wakeLocks.add(tag);
    return () => wakeLocks.delete(tag);
  }, [tag]);
}

export const getOrientationAsync = async () => Orientation.PORTRAIT_UP;

export function addOrientationChangeListener(listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

export function turnDevice() {
  const orientationInfo = { orientation: Orientation.LANDSCAPE_LEFT };
  act(() => listeners.forEach((listener) => listener({ orientationInfo })));
}
