import { StyleSheet } from 'react-native';

import { SPACE } from '../theme/metrics';
import { ScaledText } from './ScaledText';

export interface SectionHeadingProps {
  title: string;
  /** Replaces `title` for screen readers. */
  spokenTitle?: string;
}

export function SectionHeading({ title, spokenTitle }: SectionHeadingProps) {
  return (
    <ScaledText variant="heading" role="heading" aria-label={spokenTitle} style={styles.heading}>
      {title}
    </ScaledText>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: SPACE.xs } });
