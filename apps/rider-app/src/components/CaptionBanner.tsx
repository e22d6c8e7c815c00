import { NoticeBanner } from '@buscue/ui';

import { useIsVisible } from '../hooks/useIsVisible';
import { useNow } from '../hooks/useNow';
import { useAppStore } from '../runtime/runtime.hooks';

const CAPTION_DURATION_MS = 30_000;

interface CaptionBannerProps {
  /** True when the screen displays the watch; only events that it does not display are shown. */
  showsWatch: boolean;
}

/** Shows the latest announcement, so that everything spoken is also on screen. */
export function CaptionBanner({ showsWatch }: CaptionBannerProps) {
  const caption = useAppStore('caption', (state) => state.caption);
  const nowMs = useNow(useIsVisible() && caption !== null);
  const text = showsWatch ? caption?.event : caption?.text;
  if (!caption || !text || nowMs - caption.createdAtMs > CAPTION_DURATION_MS) return null;
  return <NoticeBanner tone="tint" icon="volume-high" text={text} />;
}
