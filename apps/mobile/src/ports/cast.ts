import type { ComponentType } from 'react';
import type { Unsubscribe } from './unsubscribe';
import type { OutputProps } from './video';

export interface CastDevice {
  id: string;
  name: string;
}

export interface CastSearchProps {
  /** An empty list comes only once the search has had time to find something. */
  onFound(devices: CastDevice[]): void;
}

export interface ReceiverProps extends OutputProps {
  title: string;
  captionsUrl: string | null;
  showsCaptions: boolean;
}

export interface Cast {
  /** Looks for Google Cast receivers while it is mounted. It draws nothing. */
  Search: ComponentType<CastSearchProps>;
  /** Plays on the connected receiver while it is mounted. It draws nothing. */
  Receiver: ComponentType<ReceiverProps>;
  /** Null where there is no AirPlay. The system moves a video view's picture there by itself. */
  AirPlayButton: ComponentType | null;
  /** Tells the listener the connected receiver or null, now and at each change. */
  watch(listener: (device: CastDevice | null) => void): Unsubscribe;
  connect(deviceId: string): Promise<void>;
  disconnect(): Promise<void>;
}
