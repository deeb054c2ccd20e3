import { useEffect, useState } from 'react';
import type { CastDevice } from '../ports/cast';
import { useRuntime } from './use-runtime';

/** The receiver that the phone is connected to, or null. */
export function useCastDevice(): CastDevice | null {
  const { cast } = useRuntime().ports;
  const [device, setDevice] = useState<CastDevice | null>(null);
  useEffect(() => cast.watch(setDevice), [cast]);
  return device;
}
