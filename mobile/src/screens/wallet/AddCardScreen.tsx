import { yupResolver } from '@hookform/resolvers/yup';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { SwitchRow } from '@/components/forms/SwitchRow';
import { FormLayout } from '@/components/layout/FormLayout';
import { CardFields } from '@/components/payment/CardFields';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useAddCard, usePaymentMethods } from '@/hooks/usePaymentMethods';
import {
  buildCardInput,
  cardSchema,
  type CardValues,
  EMPTY_CARD_VALUES,
} from '@/utils/cardForm';

export function AddCardScreen(): ReactElement {
  const form = useForm<CardValues>({
    resolver: yupResolver(cardSchema),
    defaultValues: EMPTY_CARD_VALUES,
  });
  const addCard = useAddCard();
  const { data: cards } = usePaymentMethods();
  // Fixed at mount, so that saving the first card does not reveal the switch.
  const [isFirstCard] = useState(cards?.length === 0);
  const [isDefault, setIsDefault] = useState(true);
  const [isSaved, setIsSaved] = useState(false);
  const submitForm = useFormSubmit(form, async values => {
    await addCard(buildCardInput(values), { isDefault });
    setIsSaved(true);
  });

  return (
    <FormLayout
      form={form}
      title="Add a card"
      submitLabel="Save card"
      onSubmit={submitForm}
      isSaved={isSaved}
      savedMessage="Card saved.">
      <CardFields form={form} onSubmit={submitForm} />
      {!isFirstCard && cards?.length !== 0 && (
        <SwitchRow
          icon="check-circle"
          title="Make it my default"
          subtitle="Pays for meals and top-ups"
          value={isDefault}
          onChange={setIsDefault}
        />
      )}
    </FormLayout>
  );
}
