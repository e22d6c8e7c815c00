import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { ContentCard } from './ContentCard';
import { SectionHeading } from './SectionHeading';

export interface ListSectionProps {
  title: string;
  /** Replaces `title` for screen readers. */
  spokenTitle?: string;
  children: ReactNode;
}

/** A heading above a card whose children are separated by dividers. */
export function ListSection({ title, spokenTitle, children }: ListSectionProps) {
  const { palette } = useTheme();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.section}>
      <SectionHeading title={title} spokenTitle={spokenTitle} />
      <ContentCard style={styles.card}>
        {rows.map((row, index) => (
          <View
            key={row.key}
            style={index > 0 && [styles.divided, { borderColor: palette.divider }]}
          >
            {row}
          </View>
        ))}
      </ContentCard>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACE.sm },
  card: { gap: 0, padding: 0 },
  divided: { borderTopWidth: 1 },
});
