import { LabeledButton, type LabeledButtonProps } from '@buscue/ui';

import { useAppNavigation } from '../navigation/navigation.types';

/** Always the last button of a footer, so that a thumb finds it without searching. */
export function RecogniseBusButton({ variant }: Pick<LabeledButtonProps, 'variant'>) {
  const navigation = useAppNavigation();
  return (
    <LabeledButton
      label="Recognise bus"
      icon="camera"
      variant={variant}
      onPress={() => navigation.navigate('Recognition')}
    />
  );
}
