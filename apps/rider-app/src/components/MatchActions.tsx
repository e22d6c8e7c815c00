import { LabeledButton } from '@buscue/ui';

import { useAppNavigation } from '../navigation/navigation.types';
import { useRuntime } from '../runtime/runtime.hooks';

interface MatchActionsProps {
  /** Uses the button styles that stand out over the camera. */
  isOverlay?: boolean;
}

/** The two answers to a match. The bus may be full, or may not stop. */
export function MatchActions({ isOverlay = false }: MatchActionsProps) {
  const { watchController } = useRuntime();
  const navigation = useAppNavigation();
  return (
    <>
      <LabeledButton
        label="I’m on board"
        icon="check"
        variant={isOverlay ? 'inverse' : 'action'}
        onPress={() => {
          watchController.boardBus();
          navigation.popTo('Home');
        }}
      />
      <LabeledButton
        label="Keep waiting"
        variant={isOverlay ? 'overlay' : 'outline'}
        onPress={() => {
          navigation.popTo('ArrivalWatch');
          watchController.keepWaiting();
        }}
      />
    </>
  );
}
