import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import {
  MediaPlayerIdleReason,
  MediaPlayerState,
  MediaStreamType,
  useRemoteMediaClient,
  type MediaLoadRequest,
  type MediaStatus,
  type MediaTrack,
} from 'react-native-google-cast';
import type { ReceiverProps } from '../ports/cast';

const CAPTIONS: MediaTrack = {
  id: 1,
  type: 'text',
  subtype: 'captions',
  contentType: 'text/vtt',
  language: 'und',
};

// A command fails when the session ends under it, and the session's own event tells of that.
function ignore(): void {}

export function CastReceiver(props: ReceiverProps): null {
  const { ref, source, isPaused, rate, captionsUrl, showsCaptions, events } = props;
  // A session is suspended whenever the app leaves the screen, and the TV plays on meanwhile.
  const client = useRemoteMediaClient({ ignoreSessionUpdatesInBackground: true });
  const [isLoaded, setIsLoaded] = useState(false);
  const loadedClient = isLoaded ? client : null;

  // Only a difference is passed on, either way. Echoing each other, app and TV would never settle.
  const isPausedOnTv = useRef(isPaused);
  const latestLoad = useRef<Promise<void>>(null);

  async function load(startMs: number): Promise<void> {
    if (!client) return;
    setIsLoaded(false);
    isPausedOnTv.current = isPaused;
    const loading = client.loadMedia(loadRequest(props, startMs));
    latestLoad.current = loading;
    try {
      await loading;
      setIsLoaded(true);
      events.onBuffering(false);
    } catch {
      // A load also fails when a later one replaces it.
      if (latestLoad.current === loading) events.onError();
    }
  }

  function hearPaused(isPausedNow: boolean): void {
    if (isPausedNow === isPausedOnTv.current) return;
    isPausedOnTv.current = isPausedNow;
    events.onPausedChange(isPausedNow);
  }

  useImperativeHandle(ref, () => ({
    seek(positionMs) {
      // A receiver lets go of a video that has ended.
      if (loadedClient) loadedClient.seek({ position: positionMs / 1000 }).catch(ignore);
      else void load(positionMs);
    },
  }));

  const loadSource = useEffectEvent(() => void load(source.startMs));
  useEffect(() => loadSource(), [client, source]);
  useEffect(() => () => void client?.stop().catch(ignore), [client]);

  const report = useEffectEvent(({ playerState, idleReason }: MediaStatus) => {
    events.onBuffering(playerState === MediaPlayerState.BUFFERING);
    if (playerState === MediaPlayerState.PLAYING) hearPaused(false);
    if (playerState === MediaPlayerState.PAUSED) hearPaused(true);
    if (playerState !== MediaPlayerState.IDLE) return;
    if (idleReason === MediaPlayerIdleReason.ERROR) events.onError();
    if (
      idleReason === MediaPlayerIdleReason.FINISHED ||
      idleReason === MediaPlayerIdleReason.CANCELLED
    ) {
      setIsLoaded(false);
      events.onEnd();
    }
  });

  useEffect(() => {
    const subscriptions = [
      loadedClient?.onMediaStatusUpdated((status) => status && report(status)),
      loadedClient?.onMediaProgressUpdated((seconds) => events.onProgress(seconds * 1000)),
    ];
    return () => subscriptions.forEach((subscription) => subscription?.remove());
  }, [loadedClient, events]);

  useEffect(() => {
    if (isPaused === isPausedOnTv.current) return;
    (isPaused ? loadedClient?.pause() : loadedClient?.play())?.catch(ignore);
  }, [loadedClient, isPaused]);

  useEffect(() => {
    loadedClient?.setPlaybackRate(rate).catch(ignore);
  }, [loadedClient, rate]);

  const hasCaptionsOn = showsCaptions && captionsUrl !== null;
  useEffect(() => {
    loadedClient?.setActiveTrackIds(hasCaptionsOn ? [CAPTIONS.id] : []).catch(ignore);
  }, [loadedClient, hasCaptionsOn]);

  return null;
}

function loadRequest(props: ReceiverProps, startMs: number): MediaLoadRequest {
  const { source, isPaused, title, captionsUrl } = props;
  return {
    autoplay: !isPaused,
    startTime: startMs / 1000,
    mediaInfo: {
      contentUrl: source.url,
      contentType: 'video/mp4',
      streamType: MediaStreamType.BUFFERED,
      metadata: { type: 'generic', title },
      mediaTracks: captionsUrl ? [{ ...CAPTIONS, contentId: captionsUrl }] : [],
    },
  };
}
