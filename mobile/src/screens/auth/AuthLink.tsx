import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { TextAction } from '@/components/base/TextAction';
import { spacing } from '@/theme';
import type { LabeledAction } from '@/types/actions';

export function AuthLink({
  prompt,
  ...action
}: LabeledAction & { prompt?: string }): ReactElement {
  return (
    <View style={styles.row}>
      {!!prompt && <AppText color="textSecondary">{prompt}</AppText>}
      <TextAction {...action} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin offsets the action's touch target.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.xs,
    marginVertical: -spacing.sm,
  },
});
