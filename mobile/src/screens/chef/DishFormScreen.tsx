import type { ChefDish } from '@noonplate/contracts';
import { type ReactElement, useEffect } from 'react';
import { useController } from 'react-hook-form';
import { DishFields } from '@/components/dishForm/DishFields';
import { DishImpactSheet } from '@/components/dishForm/DishImpactSheet';
import { PhotoField } from '@/components/dishForm/PhotoField';
import { QueryView } from '@/components/feedback/QueryView';
import { AppButton } from '@/components/forms/AppButton';
import { FormError } from '@/components/forms/FormError';
import { StackScreenLayout } from '@/components/layout/StackScreenLayout';
import { DiscardSheet } from '@/components/modals/DiscardSheet';
import { useChefDish } from '@/hooks/useChefDishes';
import { useDishForm } from '@/hooks/useDishForm';
import { useDishPhotoUpload } from '@/hooks/useDishPhotoUpload';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { ChefScreenProps } from '@/navigation/chefRoutes';
import { showToast } from '@/store/toasts';

type NavigationProps = Pick<ChefScreenProps<'DishForm'>, 'navigation'>;

function DishForm({
  navigation,
  dish,
}: NavigationProps & { dish?: ChefDish }): ReactElement {
  const {
    form,
    submitForm,
    pendingImpact,
    confirmImpact,
    cancelImpact,
    saveResult,
  } = useDishForm(dish);
  const {
    field: { value: photo, onChange: setPhoto },
  } = useController({ control: form.control, name: 'photo' });
  const photoUpload = useDishPhotoUpload(setPhoto);
  const isOnline = useIsOnline();
  const { isDirty, isSubmitting } = form.formState;

  // Navigates after the render in which DiscardSheet stops blocking it.
  useEffect(() => {
    if (saveResult) {
      showToast({ tone: 'success', message: 'Dish saved.' });
      navigation.popTo('DishDetail', saveResult);
    }
  }, [navigation, saveResult]);

  return (
    <StackScreenLayout
      title={dish ? 'Edit dish' : 'New dish'}
      footer={
        <>
          <FormError control={form.control} />
          <AppButton
            label="Save dish"
            isLoading={isSubmitting}
            isDisabled={!isOnline || photoUpload.isPending || !!saveResult}
            onPress={submitForm}
          />
        </>
      }>
      <PhotoField
        photoUrl={photo.photoUrl}
        upload={photoUpload}
        onRemove={() => setPhoto({ photoKey: null, photoUrl: null })}
      />
      <DishFields form={form} />
      {pendingImpact && (
        <DishImpactSheet
          impact={pendingImpact}
          isSaving={isSubmitting}
          onConfirm={confirmImpact}
          onClose={cancelImpact}
        />
      )}
      <DiscardSheet
        hasUnsavedInput={isDirty && !saveResult}
        title={dish ? 'Discard your changes?' : 'Discard this dish?'}
        message="What you entered hasn't been saved."
      />
    </StackScreenLayout>
  );
}

function ExistingDishForm({
  navigation,
  dishId,
}: NavigationProps & { dishId: string }): ReactElement {
  const dishQuery = useChefDish(dishId);
  return dishQuery.data ? (
    <DishForm navigation={navigation} dish={dishQuery.data} />
  ) : (
    <StackScreenLayout title="Edit dish">
      <QueryView query={dishQuery}>{() => null}</QueryView>
    </StackScreenLayout>
  );
}

export function DishFormScreen({
  navigation,
  route,
}: ChefScreenProps<'DishForm'>): ReactElement {
  return route.params ? (
    <ExistingDishForm navigation={navigation} dishId={route.params.dishId} />
  ) : (
    <DishForm navigation={navigation} />
  );
}
