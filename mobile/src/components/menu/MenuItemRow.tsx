import type { Dish, Menu } from '@noonplate/contracts';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { IconButton } from '@/components/base/IconButton';
import { ProgressBar } from '@/components/feedback/ProgressBar';
import { FieldError } from '@/components/forms/FieldError';
import { TextField } from '@/components/forms/TextField';
import { ChefDishRow } from '@/components/kitchen/ChefDishRow';
import { colors, spacing } from '@/theme';
import { type DraftItem, parseCap } from '@/utils/menuDraft';
import { formatCount } from '@/utils/text';

interface MenuItemRowProps extends DraftItem {
  publishedItem: Menu['items'][number] | undefined;
  errorMessage: string | undefined;
  isEditable: boolean;
  onChangeCap: (dish: Dish, capText: string) => void;
  onRemove: (dish: Dish) => void;
}

export const MenuItemRow = memo(function MenuItemRow({
  dish,
  capText,
  publishedItem,
  errorMessage,
  isEditable,
  onChangeCap,
  onRemove,
}: MenuItemRowProps): ReactElement {
  const cap = parseCap(capText) || 0;
  const {
    portionsTaken = 0,
    portionCap: publishedCap = cap,
    usualPortionCap = cap,
  } = publishedItem ?? {};
  return (
    <View style={styles.stack}>
      <ChefDishRow
        thumbnailUrl={dish.thumbnailUrl}
        controls={
          isEditable && (
            <>
              <TextField
                label={`Portion cap for ${dish.name}`}
                isLabelHidden
                aria-invalid={!!errorMessage}
                value={capText}
                onChangeText={text => onChangeCap(dish, text)}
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
                onPress={() => onRemove(dish)}
              />
            </>
          )
        }>
        <View style={styles.stack}>
          <AppText variant="bodyStrong">{dish.name}</AppText>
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
          {(publishedCap !== cap || usualPortionCap > cap) && (
            <AppText variant="captionStrong" color="warning">
              {publishedCap === cap
                ? `Usual cap ${usualPortionCap.toLocaleString('en-US')}`
                : `Cap was ${publishedCap.toLocaleString('en-US')}`}
            </AppText>
          )}
        </View>
      </ChefDishRow>
      <FieldError message={errorMessage} />
      {!errorMessage && cap < portionsTaken && (
        <AppText variant="caption" color="warning">
          {formatCount(portionsTaken - cap, 'portion')} over this cap.
          Publishing gives those orders another dish, unconfirmed ones first.
        </AppText>
      )}
    </View>
  );
});

const CAP_FIELD_WIDTH = 64;

const styles = StyleSheet.create({
  stack: { gap: spacing.xs },
  capField: { width: CAP_FIELD_WIDTH },
  capInput: {
    width: CAP_FIELD_WIDTH,
    minWidth: 0,
    paddingHorizontal: 0,
    textAlign: 'center',
  },
  invalidOutline: { borderWidth: 2, borderColor: colors.error },
});
