import { yupResolver } from '@hookform/resolvers/yup';
import type { Rating } from '@noonplate/contracts';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { DishPhoto } from '@/components/dish/DishPhoto';
import { Notice } from '@/components/feedback/Notice';
import { QueryView } from '@/components/feedback/QueryView';
import { AppButton } from '@/components/forms/AppButton';
import { FormSubmit } from '@/components/forms/FormSubmit';
import { StackScreenLayout } from '@/components/layout/StackScreenLayout';
import { DiscardSheet } from '@/components/modals/DiscardSheet';
import { FavoriteSwitch } from '@/components/rating/FavoriteSwitch';
import { RatingFields } from '@/components/rating/RatingFields';
import { ratingSchema } from '@/components/rating/ratingSchema';
import { RatingSummary } from '@/components/rating/RatingSummary';
import { ERROR_MESSAGES } from '@/constants/errorMessages';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useOrder } from '@/hooks/useOrders';
import { useIsRatingEditable, useSaveRating } from '@/hooks/useRatings';
import type { CustomerScreenProps } from '@/navigation/customerRoutes';
import { radii } from '@/theme';
import { getErrorMessage, hasErrorCode } from '@/utils/errors';

export function RateMealScreen({
  navigation,
  route,
}: CustomerScreenProps<'RateMeal'>): ReactElement {
  const { orderId } = route.params;
  const orderQuery = useOrder(orderId);
  const [isEditing, setIsEditing] = useState(false);
  const isOnline = useIsOnline();
  const saveRating = useSaveRating(isEditing);
  const form = useForm({
    resolver: yupResolver(ratingSchema),
    defaultValues: { stars: 0, tags: [], comment: '' },
  });
  const submitForm = useFormSubmit(form, async values => {
    await saveRating.mutateAsync({ orderId, ...values });
    setIsEditing(false);
  });
  const { dirtyFields } = form.formState;
  const rating = isEditing
    ? null
    : (saveRating.data ?? orderQuery.data?.rating);
  const isEditable = useIsRatingEditable(rating);

  function startEditing({ stars, tags, comment }: Rating): void {
    form.reset({ stars, tags, comment: comment ?? '' });
    setIsEditing(true);
  }

  function closeScreen(): void {
    if (
      navigation.getState().routes.some(({ name }) => name === 'OrderDetail')
    ) {
      navigation.popTo('OrderDetail', { orderId });
    } else {
      navigation.popToTop();
    }
  }

  const footer = rating ? (
    <>
      {isEditable ? (
        <AppButton
          variant="outline"
          label="Edit rating"
          isDisabled={!isOnline}
          onPress={() => startEditing(rating)}
        />
      ) : (
        <AppText variant="caption" color="textSecondary" align="center">
          {ERROR_MESSAGES.rating_edit_expired}
        </AppText>
      )}
      <AppButton label="Done" onPress={closeScreen} />
    </>
  ) : (
    <FormSubmit
      control={form.control}
      label={isEditing ? 'Save changes' : 'Send rating'}
      onPress={submitForm}
    />
  );

  return (
    <StackScreenLayout
      title={rating ? 'Your rating' : 'Rate your meal'}
      footer={orderQuery.data && footer}>
      <QueryView query={orderQuery}>
        {({ dish }) =>
          dish && (
            <>
              <DishPhoto url={dish.photoUrl} style={styles.photo} />
              {rating && hasErrorCode(saveRating.error, 'already_rated') && (
                <Notice
                  tone="warning"
                  title={getErrorMessage(saveRating.error)}
                  message="Each meal gets one rating, so we kept your first."
                />
              )}
              {rating ? (
                <RatingSummary dishName={dish.name} rating={rating} />
              ) : (
                <RatingFields dishName={dish.name} control={form.control} />
              )}
              <FavoriteSwitch dishId={dish.id} />
            </>
          )
        }
      </QueryView>
      <DiscardSheet
        hasUnsavedInput={!rating && Boolean(dirtyFields.comment)}
        title={isEditing ? 'Discard your changes?' : 'Discard your rating?'}
        message="Your stars and your note haven't been sent yet."
      />
    </StackScreenLayout>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 2.1, borderRadius: radii.card },
});
