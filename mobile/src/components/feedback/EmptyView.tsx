import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/base/AppText';
import type { IconName } from '@/components/base/Icon';
import { IconCircle } from '@/components/base/IconCircle';
import { AppButton } from '@/components/forms/AppButton';
import { spacing } from '@/theme';
import type { LabeledAction } from '@/types/actions';

interface EmptyViewProps {
  icon: IconName;
  title: string;
  message: string;
  action?: LabeledAction;
}

export function EmptyView({
  icon,
  title,
  message,
  action,
}: EmptyViewProps): ReactElement {
  return (
    <View style={styles.container}>
      <IconCircle icon={icon} size={72} />
      <View style={styles.text}>
        <AppText role="heading" variant="heading" align="center">
          {title}
        </AppText>
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
      </View>
      {action && <AppButton variant="outline" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
  text: { alignSelf: 'stretch', gap: spacing.xs },
});
