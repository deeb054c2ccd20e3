import { useEffect, useMemo, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { NativePreviewView, useOrientation, usePreviewOutput } from 'react-native-vision-camera';
import type { Camera, CameraPreviewProps } from '../ports/camera';
import { OpenCamera } from './camera-session';

const FIRST_IOS_THAT_PAUSES = 18;

export function createCamera(): Camera {
  let mounted: OpenCamera | null = null;
  // One camera has to be closed before the next is opened.
  let switching = Promise.resolve();

  function Preview({ facing, withMicrophone, onStatus }: CameraPreviewProps): ReactNode {
    const preview = usePreviewOutput();
    const orientation = useOrientation('device');
    const camera = useMemo(
      () => new OpenCamera({ facing, withMicrophone, onStatus }),
      [facing, withMicrophone, onStatus],
    );

    useEffect(() => {
      mounted = camera;
      onStatus('opening');
      switching = switching.then(() => camera.open(preview)).catch(() => onStatus('unavailable'));
      return () => {
        mounted = null;
        switching = switching.then(() => camera.close()).catch(() => undefined);
      };
    }, [camera, preview, onStatus]);

    useEffect(() => {
      if (orientation) camera.turnTo(orientation);
    }, [camera, orientation]);

    return (
      <NativePreviewView
        previewOutput={preview}
        resizeMode="contain"
        // A TextureView, which follows rounded corners and screen transitions on Android.
        implementationMode="compatible"
        style={StyleSheet.absoluteFill}
      />
    );
  }

  return {
    Preview,
    canPause: Platform.OS !== 'ios' || parseInt(Platform.Version, 10) >= FIRST_IOS_THAT_PAUSES,
    async record(request) {
      if (!mounted) throw new Error('The camera records only while its preview is mounted');
      return mounted.record(request);
    },
  };
}
