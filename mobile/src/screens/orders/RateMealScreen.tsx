import { yupResolver } from '@hookform/resolvers/yup';
import {
  type NavigationAction,
  usePreventRemove,
} from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { DishPhoto } from '@/components/dish/DishPhoto';
import { Notice } from '@/components/feedback/Notice';
import { QueryView } from '@/components/feedback/QueryView';
import { AppButton } from '@/components/forms/AppButton';
import { FormError } from '@/components/forms/FormError';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { ConfirmSheet } from '@/components/modals/ConfirmSheet';
import { FavoriteSwitch } from '@/components/rating/FavoriteSwitch';
import { RatingFields } from '@/components/rating/RatingFields';
import { ratingSchema } from '@/components/rating/ratingSchema';
import { RatingSummary } from '@/components/rating/RatingSummary';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useIsOnline } from '@/hooks/useIsOnline';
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
  const isOnline = useIsOnline();
  const form = useForm({
    resolver: yupResolver(ratingSchema),
    defaultValues: { stars: 0, tags: [], comment: '' },
  });
  const submitForm = useFormSubmit(form, values =>
    rateOrder.mutateAsync({ orderId, ...values }),
  );
  const { dirtyFields, isSubmitting } = form.formState;
  const rating = orderQuery.data?.rating ?? rateOrder.data;

  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(!rating && Boolean(dirtyFields.comment), ({ data }) =>
    setBlockedAction(data.action),
  );

  const footer = rating ? (
    <AppButton label="Done" onPress={() => navigation.popToTop()} />
  ) : (
    <>
      <FormError control={form.control} />
      <AppButton
        label="Send rating"
        isLoading={isSubmitting}
        isDisabled={!isOnline}
        onPress={submitForm}
      />
    </>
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
      <ConfirmSheet
        isVisible={blockedAction !== undefined}
        title="Discard your rating?"
        message="Your stars and your note haven't been sent yet."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={() => {
          setBlockedAction(undefined);
          if (blockedAction) {
            navigation.dispatch(blockedAction);
          }
        }}
        onClose={() => setBlockedAction(undefined)}
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 2.1, borderRadius: radii.card },
});
