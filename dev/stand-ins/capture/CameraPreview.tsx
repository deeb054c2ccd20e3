import type { Camera } from '@showfinch/mobile/src/ports/camera';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import type { FakeCamera } from './camera';

const PERSON = (
  <>
    <Rect width={900} height={1600} fill="#4B5F78" />
    <Circle cx={450} cy={720} r={170} fill="#D9B99B" />
    <Path d="M90 1600V1240a300 300 0 0 1 300-300h120a300 300 0 0 1 300 300v360z" fill="#27364A" />
  </>
);

const HILLS = (
  <>
    <Rect width={900} height={1600} fill="#7FA9CF" />
    <Circle cx={660} cy={660} r={80} fill="#FFF1C2" />
    <Path d="M0 1600V980l260-240 260 260 160-120 220 180v540z" fill="#47705A" />
  </>
);

export function cameraPreviewOf(camera: FakeCamera): Camera['Preview'] {
  return function CameraPreview({ facing, withMicrophone, onStatus }) {
    useEffect(
      () => camera.open({ facing, withMicrophone, onStatus }),
      [facing, withMicrophone, onStatus],
    );
    return (
      <View testID="camera-preview" style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 900 1600" preserveAspectRatio="xMidYMid slice">
          {facing === 'front' ? PERSON : HILLS}
        </Svg>
      </View>
    );
  };
}
