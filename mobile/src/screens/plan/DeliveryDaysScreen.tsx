import { yupResolver } from '@hookform/resolvers/yup';
import type { Address, Schedule } from '@noonplate/contracts';
import { CUTOFF_LOCAL_TIME } from '@noonplate/contracts/constants';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { Notice } from '@/components/feedback/Notice';
import { QueryView } from '@/components/feedback/QueryView';
import { FormLayout } from '@/components/layout/FormLayout';
import { StackScreenLayout } from '@/components/layout/StackScreenLayout';
import { DeliveryDayRow } from '@/components/schedule/DeliveryDayRow';
import { useAddresses } from '@/hooks/useAddresses';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useSaveScheduleDays, useSchedule } from '@/hooks/useSchedule';
import { useSyncPristineForm } from '@/hooks/useSyncPristineForm';
import { linkRefetches } from '@/utils/linkRefetches';
import { formatLocalTime } from '@/utils/localTime';
import {
  deliveryDaysSchema,
  WEEKEND_DAYS,
  WORKWEEK_DAYS,
} from '@/utils/schedule';

const TITLE = 'Delivery days';

interface DeliveryDaysFormProps {
  schedule: Schedule;
  addresses: Address[];
}

function createDayValues({ days }: Schedule): Pick<Schedule, 'days'> {
  return { days };
}

function DeliveryDaysForm({
  schedule,
  addresses,
}: DeliveryDaysFormProps): ReactElement {
  const saveDays = useSaveScheduleDays();
  const form = useForm({
    resolver: yupResolver(deliveryDaysSchema),
    defaultValues: createDayValues(schedule),
  });
  useSyncPristineForm(form, schedule, createDayValues);
  const submitForm = useFormSubmit(form, values =>
    saveDays.mutateAsync(values.days),
  );
  const {
    field: { value: days, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name: 'days' });

  function setWeekdayAddress(weekday: number, addressId: string | null): void {
    const otherDays = days.filter(day => day.weekday !== weekday);
    onChange(
      addressId === null
        ? otherDays
        : [...otherDays, { weekday, addressId }].sort(
            (first, second) => first.weekday - second.weekday,
          ),
    );
  }

  return (
    <FormLayout
      title={TITLE}
      form={form}
      notice={
        !!error?.message && <Notice tone="error" message={error.message} />
      }
      onSubmit={submitForm}
      isSaved={saveDays.isSuccess}>
      <AppText color="textSecondary">
        We pick a meal for each delivery day, and charge at{' '}
        {formatLocalTime(CUTOFF_LOCAL_TIME)} that day unless you skip.
      </AppText>
      <View>
        {[...WORKWEEK_DAYS, ...WEEKEND_DAYS].map(weekday => {
          const addressId = days.find(
            day => day.weekday === weekday,
          )?.addressId;
          return (
            <DeliveryDayRow
              key={weekday}
              weekday={weekday}
              address={addresses.find(({ id }) => id === addressId)}
              onChange={id => setWeekdayAddress(weekday, id)}
            />
          );
        })}
      </View>
    </FormLayout>
  );
}

export function DeliveryDaysScreen(): ReactElement {
  const scheduleQuery = useSchedule();
  const addressesQuery = useAddresses();

  return scheduleQuery.data && addressesQuery.data ? (
    <DeliveryDaysForm
      schedule={scheduleQuery.data}
      addresses={addressesQuery.data}
    />
  ) : (
    <StackScreenLayout title={TITLE}>
      <QueryView<unknown>
        query={
          scheduleQuery.data
            ? addressesQuery
            : linkRefetches(scheduleQuery, addressesQuery)
        }>
        {() => null}
      </QueryView>
    </StackScreenLayout>
  );
}
