import { useEffect, useEffectEvent, useRef } from 'react';

import { useAppStore, useRuntime } from '../runtime/runtime.hooks';
import { useIsVisible } from './useIsVisible';
import { TITLE_FOCUS_DELAY_MS } from './useTitleFocus';

/** A screen reader cuts off an announcement when the screen's title takes focus. */
const SCREEN_READER_HOLD_MS = TITLE_FOCUS_DELAY_MS + 150;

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
  const isScreenReaderOn = useAppStore('device', (device) => device.isScreenReaderOn);
  const shownAtMs = useRef(0);
  const announcedKey = useRef<string | null>(null);
  const currentKey = text === null ? null : (key ?? text);

  const announce = useEffectEvent(() => {
    announcedKey.current = currentKey;
    if (text !== null) announcer.enqueue({ kind, text });
  });

  useEffect(() => {
    if (isVisible) shownAtMs.current = Date.now();
  }, [isVisible]);

  useEffect(() => {
    if (!isVisible || announcedKey.current === currentKey) return;
    const shownForMs = Math.abs(Date.now() - shownAtMs.current);
    const waitMs = Math.max(delayMs, isScreenReaderOn ? SCREEN_READER_HOLD_MS - shownForMs : 0);
    if (waitMs === 0) return announce();
    const timer = setTimeout(announce, waitMs);
    return () => clearTimeout(timer);
  }, [currentKey, delayMs, isScreenReaderOn, isVisible]);
}
