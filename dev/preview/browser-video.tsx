import type { Video, VideoViewProps } from '@showfinch/mobile/src/ports/video';
import { useEffect, useImperativeHandle, useRef, type ReactNode } from 'react';

const PROGRESS_INTERVAL_MS = 50;

function VideoElement({ ref, source, isPaused, rate, events }: VideoViewProps): ReactNode {
  const element = useRef<HTMLVideoElement>(null);

  useImperativeHandle(ref, () => ({
    seek(positionMs) {
      if (element.current) element.current.currentTime = positionMs / 1000;
    },
    enterPictureInPicture: () => void element.current?.requestPictureInPicture(),
  }));

  useEffect(() => {
    if (!element.current) return;
    element.current.src = source.url;
    element.current.currentTime = source.startMs / 1000;
  }, [source]);

  useEffect(() => {
    const video = element.current;
    if (!video || isPaused) return;
    video.playbackRate = rate;
    video.play().catch(({ name }: DOMException) => {
      // A browser plays no sound until the page has been tapped.
      if (name === 'NotAllowedError') events.onPausedChange(true);
    });
    const timer = setInterval(
      () => events.onProgress(video.currentTime * 1000),
      PROGRESS_INTERVAL_MS,
    );
    return () => {
      clearInterval(timer);
      video.pause();
    };
  }, [source, isPaused, rate, events]);

  return (
    <video
      ref={element}
      playsInline
      preload="auto"
      style={{ position: 'absolute', width: '100%', height: '100%' }}
      onCanPlay={() => events.onBuffering(false)}
      onWaiting={() => events.onBuffering(true)}
      onEnded={events.onEnd}
      onError={events.onError}
    />
  );
}

export const browserVideo: Video = { View: VideoElement };
