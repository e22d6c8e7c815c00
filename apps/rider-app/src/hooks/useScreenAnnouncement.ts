import { useEffect, useEffectEvent, useRef } from 'react';

import { useRuntime } from '../runtime/runtime.hooks';
import { useIsVisible } from './useIsVisible';

interface ScreenAnnouncementOptions {
  /** The text is spoken once for each value of `key`. Defaults to the text itself. */
  key?: string;
  /** A `screen` message replaces the previous one; a `notice` follows it. Default `'screen'`. */
  kind?: 'screen' | 'notice';
  /** Waits for the text to settle, as while the rider types. Default 0. */
  delayMs?: number;
}

/** Speaks `text` when it appears or changes while the screen is visible. Null says nothing. */
export function useScreenAnnouncement(
  text: string | null,
  { key, kind = 'screen', delayMs = 0 }: ScreenAnnouncementOptions = {},
): void {
  const { announcer } = useRuntime();
  const isVisible = useIsVisible();
  const announcedKey = useRef<string | null>(null);
  const currentKey = text === null ? null : (key ?? text);

  const announce = useEffectEvent(() => {
    announcedKey.current = currentKey;
    if (text !== null) announcer.enqueue({ kind, text });
  });

  useEffect(() => {
    if (!isVisible || announcedKey.current === currentKey) return;
    if (delayMs === 0) return announce();
    const timer = setTimeout(announce, delayMs);
    return () => clearTimeout(timer);
  }, [currentKey, delayMs, isVisible]);
}
