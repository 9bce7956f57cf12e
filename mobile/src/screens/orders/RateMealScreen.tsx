import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { DishPhoto } from '@/components/dish/DishPhoto';
import { Notice } from '@/components/feedback/Notice';
import { QueryView } from '@/components/feedback/QueryView';
import { AppButton } from '@/components/forms/AppButton';
import { FormSubmit } from '@/components/forms/FormSubmit';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { DiscardSheet } from '@/components/modals/DiscardSheet';
import { FavoriteSwitch } from '@/components/rating/FavoriteSwitch';
import { RatingFields } from '@/components/rating/RatingFields';
import { ratingSchema } from '@/components/rating/ratingSchema';
import { RatingSummary } from '@/components/rating/RatingSummary';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useOrder } from '@/hooks/useOrders';
import { useRateOrder } from '@/hooks/useRatings';
import type { CustomerScreenProps } from '@/navigation/customerRoutes';
import { radii } from '@/theme';
import { getErrorMessage, hasErrorCode } from '@/utils/errors';

export function RateMealScreen({
  navigation,
  route,
}: CustomerScreenProps<'RateMeal'>): ReactElement {
  const { orderId } = route.params;
  const orderQuery = useOrder(orderId);
  const rateOrder = useRateOrder();
  const form = useForm({
    resolver: yupResolver(ratingSchema),
    defaultValues: { stars: 0, tags: [], comment: '' },
  });
  const submitForm = useFormSubmit(form, values =>
    rateOrder.mutateAsync({ orderId, ...values }),
  );
  const { dirtyFields } = form.formState;
  const rating = orderQuery.data?.rating ?? rateOrder.data;

  const footer = rating ? (
    <AppButton label="Done" onPress={() => navigation.popToTop()} />
  ) : (
    <FormSubmit
      control={form.control}
      label="Send rating"
      onPress={submitForm}
    />
  );

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title={rating ? 'Your rating' : 'Rate your meal'}
          onBack={() => navigation.goBack()}
        />
      }
      footer={orderQuery.data && footer}>
      <QueryView query={orderQuery}>
        {({ dish }) =>
          dish && (
            <>
              <DishPhoto url={dish.photoUrl} style={styles.photo} />
              {rating && hasErrorCode(rateOrder.error, 'already_rated') && (
                <Notice
                  tone="warning"
                  title={getErrorMessage(rateOrder.error)}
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
        title="Discard your rating?"
        message="Your stars and your note haven't been sent yet."
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 2.1, borderRadius: radii.card },
});
