import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { TextAction } from '@/components/base/TextAction';
import { spacing } from '@/theme';
import type { LabeledAction } from '@/types/actions';

interface TitledSectionProps {
  title: string;
  action?: LabeledAction;
  /** Space between the children. Rows have their own padding and need none. */
  gap?: number;
  children: ReactNode;
}

export function TitledSection({
  title,
  action,
  gap,
  children,
}: TitledSectionProps): ReactElement {
  return (
    <View>
      <View style={styles.header}>
        <AppText role="heading" variant="subheading" style={styles.title}>
          {title}
        </AppText>
        {action && <TextAction {...action} />}
      </View>
      <View style={{ gap }}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1, paddingVertical: spacing.sm },
});
