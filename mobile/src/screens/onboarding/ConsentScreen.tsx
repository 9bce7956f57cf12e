import type { Address, Preferences, ScheduleTerms } from '@noonplate/contracts';
import { CUTOFF_LOCAL_TIME } from '@noonplate/contracts/constants';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { AppText } from '@/components/base/AppText';
import { Notice } from '@/components/feedback/Notice';
import { QueryView } from '@/components/feedback/QueryView';
import { FieldError } from '@/components/forms/FieldError';
import { FormSubmit } from '@/components/forms/FormSubmit';
import { TitledSection } from '@/components/layout/TitledSection';
import { EligibleDishNotice } from '@/components/schedule/EligibleDishNotice';
import { PlanSummary } from '@/components/schedule/PlanSummary';
import { StartDatePicker } from '@/components/schedule/StartDatePicker';
import { WeekdayPicker } from '@/components/schedule/WeekdayPicker';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useScheduleTerms, useStartSchedule } from '@/hooks/useSchedule';
import type { OnboardingScreenProps } from '@/navigation/onboardingRoutes';
import { maxFontScales, spacing } from '@/theme';
import { formatLocalDate } from '@/utils/localDate';
import { formatLocalTime } from '@/utils/localTime';
import { computeFirstDeliveryDate, resolveStartDate } from '@/utils/schedule';
import { useOnboarding } from './OnboardingContext';
import { StepLayout } from './StepLayout';

const TITLE = 'Start your meal plan';
const CUTOFF_TIME_TEXT = formatLocalTime(CUTOFF_LOCAL_TIME);

interface ConsentFormProps {
  terms: ScheduleTerms;
  address: Address;
  preferences: Preferences;
  onReviewPreferences: () => void;
}

function ConsentForm({
  terms,
  address,
  preferences,
  onReviewPreferences,
}: ConsentFormProps): ReactElement {
  const { scheduleForm: form } = useOnboarding();
  const { control } = form;
  const startSchedule = useStartSchedule();
  const {
    field: { value: weekdays, onChange: setWeekdays },
    fieldState: { error: weekdaysError },
  } = useController({ control, name: 'weekdays' });
  const {
    field: { value: selectedDate, onChange: setSelectedDate },
  } = useController({ control, name: 'startDate' });
  const startDate = resolveStartDate(terms, selectedDate);

  const submitForm = useFormSubmit(form, values => {
    // Records a default date too, so that its rejection shows the notice.
    form.setValue('startDate', startDate);
    return startSchedule.mutateAsync({
      days: values.weekdays.map(weekday => ({
        weekday,
        addressId: address.id,
      })),
      startDate,
    });
  });

  return (
    <StepLayout
      title={TITLE}
      footer={
        <>
          {selectedDate !== null && selectedDate !== startDate && (
            <Notice
              tone="warning"
              icon="clock"
              message={`The ${CUTOFF_TIME_TEXT} cutoff has passed, so your plan now starts tomorrow.`}
            />
          )}
          <AppText
            variant="label"
            align="center"
            maxFontSizeMultiplier={maxFontScales.control}>
            {`You're charged at ${CUTOFF_TIME_TEXT} ${terms.timezoneLabel} each delivery day unless you skip.`}
          </AppText>
          <FormSubmit
            control={control}
            label="Agree and start"
            onPress={submitForm}
          />
        </>
      }>
      <EligibleDishNotice
        dishCount={terms.eligibleDishCount}
        onReview={onReviewPreferences}
      />
      <PlanSummary terms={terms} address={address} preferences={preferences} />
      <TitledSection title="Delivery days" gap={spacing.sm}>
        <WeekdayPicker weekdays={weekdays} onChange={setWeekdays} />
        <FieldError message={weekdaysError?.message} />
      </TitledSection>
      <TitledSection title="Start day" gap={spacing.sm}>
        <StartDatePicker
          terms={terms}
          startDate={startDate}
          onChange={setSelectedDate}
        />
        {weekdays.length > 0 && (
          <AppText variant="caption" color="textSecondary">
            {`Your first delivery day is ${formatLocalDate(computeFirstDeliveryDate(startDate, weekdays))}.`}
          </AppText>
        )}
      </TitledSection>
    </StepLayout>
  );
}

export function ConsentScreen({
  navigation,
}: OnboardingScreenProps<'Consent'>): ReactElement {
  const { savedAddress, savedPreferences } = useOnboarding();
  const termsQuery = useScheduleTerms();

  return termsQuery.data && savedAddress && savedPreferences ? (
    <ConsentForm
      terms={termsQuery.data}
      address={savedAddress}
      preferences={savedPreferences}
      onReviewPreferences={() => navigation.popTo('Diets')}
    />
  ) : (
    <StepLayout title={TITLE}>
      <QueryView query={termsQuery}>{() => null}</QueryView>
    </StepLayout>
  );
}
