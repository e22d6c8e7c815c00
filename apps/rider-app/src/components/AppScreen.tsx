import { ScreenLayout, ScreenTitleBar, type ScreenLayoutProps } from '@buscue/ui';
import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useTitleFocus } from '../hooks/useTitleFocus';
import { useScreenExit } from '../navigation/useScreenExit';
import { CaptionBanner } from './CaptionBanner';
import { StorageFailureBanner } from './StorageFailureBanner';

interface AppScreenProps extends Pick<ScreenLayoutProps, 'footer' | 'hasTextInput' | 'children'> {
  title: string;
  /** A control at the end of the title bar. */
  action?: ReactNode;
  /** True for Home, which has no back button. */
  isRoot?: boolean;
  /** True when the screen displays the watch, so that its countdown needs no caption. */
  showsWatch?: boolean;
}

/** The frame of a titled screen: the title bar, then the banners that any screen can need. */
export function AppScreen(props: AppScreenProps) {
  const { title, action, isRoot = false, showsWatch = false, children, ...layout } = props;
  const titleRef = useTitleFocus(useIsFocused());
  const exitScreen = useScreenExit();
  const onBack = isRoot ? undefined : exitScreen;
  return (
    <ScreenLayout {...layout} onEscape={onBack}>
      <ScreenTitleBar title={title} titleRef={titleRef} onBack={onBack} action={action} />
      <StorageFailureBanner />
      <CaptionBanner showsWatch={showsWatch} />
      {children}
    </ScreenLayout>
  );
}
