import type {
  Cast,
  CastDevice,
  CastSearchProps,
  ReceiverProps,
} from '@showfinch/mobile/src/ports/cast';
import { useEffect } from 'react';
import { createSimulatedOutput, type SimulatedOutput } from './simulated-output';

export interface CastStandIn extends Cast {
  /** The receivers that the next search finds. There are none at first. */
  devices: CastDevice[];
  tv: SimulatedOutput<ReceiverProps>;
}

export function createCastStandIn(): CastStandIn {
  const devices: CastDevice[] = [];
  const tv = createSimulatedOutput<ReceiverProps>();
  const listeners = new Set<(device: CastDevice | null) => void>();
  let connected: CastDevice | null = null;

  function setConnected(device: CastDevice | null): void {
    connected = device;
    listeners.forEach((listener) => listener(device));
  }

  function Search({ onFound }: CastSearchProps): null {
    useEffect(() => onFound([...devices]), [onFound]);
    return null;
  }

  return {
    devices,
    tv,
    Search,
    Receiver: tv.View,
    AirPlayButton: null,
    watch(listener) {
      listeners.add(listener);
      listener(connected);
      return () => listeners.delete(listener);
    },
    async connect(deviceId) {
      const device = devices.find(({ id }) => id === deviceId);
      if (!device) throw new Error(`No receiver has the id ${deviceId}`);
      setConnected(device);
    },
    disconnect: async () => setConnected(null),
  };
}
