import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useStore } from 'zustand';
import type { Playback } from '../../stores/playback-store';

const CONTROLS_STAY_MS = 3500;

export interface FullScreen {
  isOn: boolean;
  hidesControls: boolean;
  toggle(): void;
  /** Shows the controls, and starts their stay anew. */
  wake(): void;
}

/** In full screen the controls leave while the video plays, and Back only ends full screen. */
export function useFullScreen(playback: Playback): FullScreen {
  const [isOn, setIsOn] = useState(false);
  const [wakings, setWakings] = useState(0);
  const [hidesControls, setHidesControls] = useState(false);
  const isPlaying = useStore(
    playback,
    ({ isPaused, hasFailed }) => isOn && !isPaused && !hasFailed,
  );

  usePreventRemove(isOn, () => setIsOn(false));

  useEffect(() => {
    if (!isPlaying) return;
    const timer = setTimeout(() => setHidesControls(true), CONTROLS_STAY_MS);
    void AccessibilityInfo.isScreenReaderEnabled().then((isEnabled) => {
      if (isEnabled) clearTimeout(timer);
    });
    return () => {
      clearTimeout(timer);
      setHidesControls(false);
    };
  }, [isPlaying, wakings]);

  return {
    isOn,
    hidesControls,
    toggle: () => setIsOn(!isOn),
    wake() {
      if (isOn) setWakings(wakings + 1);
    },
  };
}
