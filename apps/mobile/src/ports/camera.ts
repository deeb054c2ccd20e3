import type { Turn } from '@showfinch/contracts';
import type { ComponentType } from 'react';
import type { Unsubscribe } from './unsubscribe';

export type Facing = 'front' | 'back';

/** How far the phone is turned clockwise from portrait, as seen by someone facing its screen. */
export type Rotation = Turn['degrees'];

export type CameraStatus = 'opening' | 'ready' | 'unavailable';

export interface CameraPreviewProps {
  facing: Facing;
  withMicrophone: boolean;
  onStatus(status: CameraStatus): void;
}

export interface CameraRequest {
  filePath: string;
  onRotate(rotation: Rotation): void;
  /** Called once, when the file is closed: after `stop`, or because the system ended the take. */
  onEnd(): void;
}

export interface CameraRecording {
  /** The picture is upright for as long as the phone is held like this. */
  rotation: Rotation;
  /** How much of the file holds video. A writer may reserve room beyond that. */
  writtenBytes(): number;
  pause(): Promise<void>;
  resume(): Promise<void>;
  stop(): void;
}

export interface Camera {
  /** Fills its parent with an upright picture. The camera is open while this is mounted. */
  Preview: ComponentType<CameraPreviewProps>;
  canPause: boolean;
  /** Records what the mounted preview shows into one H.264 file. */
  record(request: CameraRequest): Promise<CameraRecording>;
}

export type PermissionName = 'camera' | 'microphone';
export type PermissionStates = Record<PermissionName, 'unasked' | 'granted' | 'denied'>;

export interface Permissions {
  /** Tells the listener the present states, and again after a request or a visit to Settings. */
  watch(listener: (states: PermissionStates) => void): Unsubscribe;
  request(name: PermissionName): Promise<void>;
}
