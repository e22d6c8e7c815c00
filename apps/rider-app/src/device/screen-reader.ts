import { AccessibilityInfo } from 'react-native';
import type { ScreenReaderService } from './device.types';

export const screenReader: ScreenReaderService = {
  subscribe(listener) {
    let needsInitialValue = true;
    const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', (isEnabled) => {
      needsInitialValue = false;
      listener(isEnabled);
    });
    void AccessibilityInfo.isScreenReaderEnabled()
      .catch(() => false)
      .then((isEnabled) => {
        if (needsInitialValue) listener(isEnabled);
      });
    return () => {
      needsInitialValue = false;
      subscription.remove();
    };
  },
  announce(text, interrupt) {
    AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: !interrupt });
  },
  focus(element) {
    AccessibilityInfo.sendAccessibilityEvent(element, 'focus');
  },
};
