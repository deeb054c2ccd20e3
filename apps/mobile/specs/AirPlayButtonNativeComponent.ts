import type { ColorValue, HostComponent, ViewProps } from 'react-native';
import { codegenNativeComponent } from 'react-native';

export interface NativeProps extends ViewProps {
  color?: ColorValue;
  /** The colour while a route is in use. */
  activeColor?: ColorValue;
}

/** The system's AirPlay button, which opens its route list. It needs a width and a height. */
export default codegenNativeComponent<NativeProps>('AirPlayButton', {
  excludedPlatforms: ['android'],
}) as HostComponent<NativeProps>;
