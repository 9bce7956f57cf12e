import type { Menu } from '@noonplate/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { IconButton } from '@/components/base/IconButton';
import { DishSummaryRow } from '@/components/dish/DishSummaryRow';
import { ProgressBar } from '@/components/feedback/ProgressBar';
import { FieldError } from '@/components/forms/FieldError';
import { TextField } from '@/components/forms/TextField';
import { colors, spacing } from '@/theme';
import { type DraftItem, parseCap } from '@/utils/menuDraft';
import { formatCount } from '@/utils/text';

interface MenuItemRowProps {
  item: DraftItem;
  publishedItem: Menu['items'][number] | undefined;
  errorMessage: string | undefined;
  onChangeCap: (capText: string) => void;
  onRemove: () => void;
}

export function MenuItemRow({
  item: { dish, capText },
  publishedItem,
  errorMessage,
  onChangeCap,
  onRemove,
}: MenuItemRowProps): ReactElement {
  const cap = parseCap(capText) || 0;
  const { portionsTaken = 0, portionCap: publishedCap = cap } =
    publishedItem ?? {};
  return (
    <View style={styles.stack}>
      <DishSummaryRow
        thumbnailUrl={dish.thumbnailUrl}
        title={dish.name}
        badge={
          <View style={[styles.stack, styles.progress]}>
            <ProgressBar
              label={`Portions of ${dish.name} taken`}
              value={Math.min(portionsTaken, cap)}
              max={cap}
            />
            <AppText variant="caption" color="textSecondary">
              {portionsTaken.toLocaleString('en-US')}
              {!errorMessage &&
                cap >= portionsTaken &&
                ` of ${cap.toLocaleString('en-US')}`}{' '}
              taken
            </AppText>
            {publishedCap !== cap && (
              <AppText variant="captionStrong" color="warning">
                Cap was {publishedCap.toLocaleString('en-US')}
              </AppText>
            )}
          </View>
        }
        trailing={
          <View style={styles.controls}>
            <TextField
              label={`Portion cap for ${dish.name}`}
              isLabelHidden
              aria-invalid={!!errorMessage}
              value={capText}
              onChangeText={onChangeCap}
              keyboardType="number-pad"
              returnKeyType="done"
              selectTextOnFocus
              maxFontSizeMultiplier={1.3}
              style={styles.capField}
              contentStyle={styles.capInput}
              outlineStyle={!!errorMessage && styles.invalidOutline}
            />
            <IconButton
              icon="trash-2"
              label={`Remove ${dish.name}`}
              size={18}
              color="textSecondary"
              onPress={onRemove}
            />
          </View>
        }
      />
      <FieldError message={errorMessage} />
      {!errorMessage && cap < portionsTaken && (
        <AppText variant="caption" color="warning">
          {formatCount(portionsTaken - cap, 'portion')} over this cap.
          Publishing gives those orders another dish, unconfirmed ones first.
        </AppText>
      )}
    </View>
  );
}

const CAP_FIELD_WIDTH = 56;

const styles = StyleSheet.create({
  stack: { gap: spacing.xs },
  progress: { marginTop: spacing.xxs },
  controls: { flexDirection: 'row', marginRight: -spacing.gutter },
  capField: { width: CAP_FIELD_WIDTH },
  capInput: {
    width: CAP_FIELD_WIDTH,
    minWidth: 0,
    paddingHorizontal: 0,
    textAlign: 'center',
  },
  invalidOutline: { borderWidth: 2, borderColor: colors.error },
});
