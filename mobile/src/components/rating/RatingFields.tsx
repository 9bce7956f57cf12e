import { RATING_TAGS } from '@noonplate/contracts/constants';
import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { ChoiceChip } from '@/components/forms/ChoiceChip';
import { FieldError } from '@/components/forms/FieldError';
import { FormTextField } from '@/components/forms/FormTextField';
import { RATING_TAG_LABELS } from '@/constants/ratingLabels';
import { spacing } from '@/theme';
import { toggleItem } from '@/utils/toggleItem';
import type { RatingValues } from './ratingSchema';
import { StarRating } from './StarRating';

interface RatingFieldsProps {
  dishName: string;
  control: Control<RatingValues>;
}

export function RatingFields({
  dishName,
  control,
}: RatingFieldsProps): ReactElement {
  const { field: stars, fieldState } = useController({
    control,
    name: 'stars',
  });
  const { field: tags } = useController({ control, name: 'tags' });

  return (
    <>
      <View style={styles.question}>
        <AppText role="heading" variant="heading" align="center">
          {dishName}
        </AppText>
        <AppText color="textSecondary" align="center">
          How was your meal?
        </AppText>
        <StarRating value={stars.value} onChange={stars.onChange} />
        <FieldError message={fieldState.error?.message} />
      </View>
      <View style={styles.tags}>
        {RATING_TAGS.map(tag => (
          <ChoiceChip
            key={tag}
            label={RATING_TAG_LABELS[tag]}
            isSelected={tags.value.includes(tag)}
            onPress={() => tags.onChange(toggleItem(tags.value, tag))}
          />
        ))}
      </View>
      <FormTextField
        control={control}
        name="comment"
        label="Note for the chef (optional)"
        placeholder="What would make it better?"
        multiline
      />
    </>
  );
}

const styles = StyleSheet.create({
  question: { alignItems: 'center', gap: spacing.sm, marginTop: spacing.xs },
  tags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
