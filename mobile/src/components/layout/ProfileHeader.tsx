import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { IconCircle } from '@/components/base/IconCircle';
import { spacing } from '@/theme';

interface ProfileHeaderProps {
  name: string;
  badge: ReactNode;
  /** Rendered between `name` and `badge`. */
  children: ReactNode;
}

export function ProfileHeader({
  name,
  badge,
  children,
}: ProfileHeaderProps): ReactElement {
  return (
    <View style={styles.profile}>
      <IconCircle icon="user" size={72} color="white" backgroundColor="brand" />
      <View style={styles.identity}>
        <AppText variant="heading" align="center">
          {name}
        </AppText>
        {children}
      </View>
      {badge}
    </View>
  );
}

const styles = StyleSheet.create({
  profile: { alignItems: 'center', gap: spacing.sm },
  identity: { alignSelf: 'stretch', gap: spacing.xxs },
});
