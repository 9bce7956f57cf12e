import { yupResolver } from '@hookform/resolvers/yup';
import type { ChefDish, DishRequest, EditImpact } from '@noonplate/contracts';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { ALLERGEN_LABELS } from '@/constants/labels';
import {
  checkAllergens,
  createDish,
  getChefDish,
  getDishEditImpact,
  updateDish,
} from '@/services/chefDishService';
import {
  createDishRequest,
  createDishValues,
  describeDietContradiction,
  dishSchema,
  type DishValues,
  hasSameLabel,
  listUnresolvedFindings,
} from '@/utils/dishForm';
import { getErrorMessage, hasErrorCode } from '@/utils/errors';
import { mergeDishValues } from '@/utils/mergeDishValues';
import { getChefDishQueryKey } from './useChefDishes';
import { useFormSubmit } from './useFormSubmit';

interface SaveResult {
  dishId: string;
  hasLabelChanged: boolean;
}

interface DishFormState {
  form: UseFormReturn<DishValues>;
  /** Saves, or sets `pendingImpact` when the edit affects orders. */
  submitForm: () => void;
  pendingImpact: EditImpact | undefined;
  confirmImpact: () => void;
  cancelImpact: () => void;
  saveResult: SaveResult | undefined;
}

/** Creates a dish when `initialDish` is undefined. */
export function useDishForm(initialDish?: ChefDish): DishFormState {
  const queryClient = useQueryClient();
  // A background refetch must not advance the version that the edits are based on.
  const [baseDish, setBaseDish] = useState(initialDish);
  const [pendingImpact, setPendingImpact] = useState<EditImpact>();
  const [saveResult, setSaveResult] = useState<SaveResult>();
  const form = useForm<DishValues>({
    resolver: yupResolver(dishSchema),
    defaultValues: createDishValues(baseDish),
  });

  async function saveDish(
    request: DishRequest,
    isImpactConfirmed: boolean,
  ): Promise<void> {
    const patch = { ...request, version: baseDish?.version };
    if (baseDish && !isImpactConfirmed) {
      const impact = await getDishEditImpact(baseDish.id, patch);
      if (impact.replacedOrderCount + impact.recalledOrderCount > 0) {
        setPendingImpact(impact);
        return;
      }
    }
    const dish = await (baseDish
      ? updateDish(baseDish.id, patch)
      : createDish(request));
    queryClient.setQueryData(getChefDishQueryKey(dish.id), dish);
    // Menus, picks and kitchen counts all depend on dishes.
    void queryClient.invalidateQueries();
    setPendingImpact(undefined);
    setSaveResult({
      dishId: dish.id,
      hasLabelChanged: !!baseDish && !hasSameLabel(baseDish, dish),
    });
  }

  async function mergeLatestDish(dishId: string): Promise<void> {
    const latestDish = await getChefDish(dishId);
    const latestValues = createDishValues(latestDish);
    const mergedValues = mergeDishValues(
      createDishValues(baseDish),
      form.getValues(),
      latestValues,
    );
    queryClient.setQueryData(getChefDishQueryKey(dishId), latestDish);
    setBaseDish(latestDish);
    form.reset(latestValues);
    form.reset(mergedValues, { keepDefaultValues: true });
  }

  async function submitValues(
    values: DishValues,
    isImpactConfirmed: boolean,
  ): Promise<void> {
    const request = createDishRequest(values);
    try {
      await saveDish(request, isImpactConfirmed);
    } catch (error) {
      setPendingImpact(undefined);
      let message = getErrorMessage(error);
      if (baseDish && hasErrorCode(error, 'stale_version')) {
        await mergeLatestDish(baseDish.id);
        message =
          'Someone else just changed this dish. The form now has their changes and yours. Check it and save again.';
      } else if (hasErrorCode(error, 'undeclared_allergen')) {
        const [finding, ...otherFindings] = listUnresolvedFindings(
          await checkAllergens(request.ingredients),
          request,
        );
        if (finding) {
          const suffix =
            otherFindings.length > 0
              ? `, and ${otherFindings.length} more under Ingredients`
              : '';
          message = `Declare or dismiss ${ALLERGEN_LABELS[finding.allergen].toLowerCase()} in “${finding.ingredient}”${suffix}.`;
        }
      } else if (hasErrorCode(error, 'diet_contradiction')) {
        message = describeDietContradiction(request) ?? message;
      } else {
        throw error;
      }
      form.setError('root', { message });
    }
  }

  return {
    form,
    submitForm: useFormSubmit(form, values => submitValues(values, false)),
    pendingImpact,
    confirmImpact: useFormSubmit(form, values => submitValues(values, true)),
    cancelImpact: () => setPendingImpact(undefined),
    saveResult,
  };
}
