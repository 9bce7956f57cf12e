import { LIMITS } from '@noonplate/contracts/constants';
import { type ReactElement, useState } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { Badge } from '@/components/base/Badge';
import { Icon } from '@/components/base/Icon';
import { TextAction } from '@/components/base/TextAction';
import { ALLERGEN_LABELS } from '@/constants/labels';
import { colors, radii, spacing } from '@/theme';
import {
  type AllergenFinding,
  type DishValues,
  findDismissal,
} from '@/utils/dishForm';
import { toggleItem } from '@/utils/toggleItem';
import { TextPromptSheet } from './TextPromptSheet';

interface FindingRowProps {
  form: UseFormReturn<DishValues>;
  finding: AllergenFinding;
}

function findReasonError(reason: string): string | undefined {
  if (reason.length > LIMITS.dish.dismissalReasonLength) {
    return `Use at most ${LIMITS.dish.dismissalReasonLength} characters.`;
  }
  return reason ? undefined : 'Say how you know.';
}

/** An allergen detected in an ingredient: declared, dismissed or unresolved. */
export function FindingRow({ form, finding }: FindingRowProps): ReactElement {
  const [allergens, dismissals] = useWatch({
    control: form.control,
    name: ['allergens', 'allergenDismissals'],
  });
  const [isDismissing, setIsDismissing] = useState(false);
  const label = ALLERGEN_LABELS[finding.allergen];
  const dismissal = findDismissal(dismissals, finding);

  function declareAllergen(): void {
    form.setValue('allergens', [...allergens, finding.allergen], {
      shouldDirty: true,
    });
    form.clearErrors('root');
  }

  function setDismissals(value: DishValues['allergenDismissals']): void {
    form.setValue('allergenDismissals', value, { shouldDirty: true });
    form.clearErrors('root');
  }

  if (allergens.includes(finding.allergen)) {
    return (
      <Badge
        tone="warning"
        icon="check"
        label={`${label} declared`}
        style={styles.badge}
      />
    );
  }
  if (dismissal) {
    return (
      <View style={[styles.row, styles.dismissed]}>
        <View style={styles.text}>
          <AppText variant="captionStrong">{label} dismissed</AppText>
          <AppText variant="caption" color="textSecondary">
            {dismissal.reason}
          </AppText>
        </View>
        <TextAction
          label="Undo"
          onPress={() => setDismissals(toggleItem(dismissals, dismissal))}
        />
      </View>
    );
  }
  return (
    <View
      role="group"
      aria-label={`${label} in ${finding.ingredient}`}
      aria-live="polite"
      style={[styles.row, styles.unresolved]}>
      <View style={styles.title}>
        <Icon name="alert-triangle" size={16} color="error" />
        <AppText variant="bodyStrong" color="error" style={styles.text}>
          {label}
        </AppText>
      </View>
      <TextAction
        label="Dismiss"
        color="neutral"
        onPress={() => setIsDismissing(true)}
      />
      <TextAction label="Declare" color="error" onPress={declareAllergen} />
      {isDismissing && (
        <TextPromptSheet
          title={`No ${label.toLowerCase()} in this ingredient?`}
          message={`Check the label of “${finding.ingredient}” first. Customers allergic to ${label.toLowerCase()} could get this dish.`}
          label="Reason"
          placeholder="What the label or the supplier says"
          submitLabel={`Dismiss ${label.toLowerCase()}`}
          findError={findReasonError}
          onSubmit={reason =>
            setDismissals([...dismissals, { ...finding, reason }])
          }
          onClose={() => setIsDismissing(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignSelf: 'flex-start' },
  row: {
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gutter,
    paddingHorizontal: spacing.gutter,
    borderRadius: radii.control,
  },
  dismissed: { backgroundColor: colors.surface },
  unresolved: { backgroundColor: colors.errorTint },
  title: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  text: { flex: 1, paddingVertical: spacing.sm },
});
