import { yupResolver } from '@hookform/resolvers/yup';
import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import { object } from 'yup';
import { Notice } from '@/components/feedback/Notice';
import { AppButton } from '@/components/forms/AppButton';
import { FormTextField } from '@/components/forms/FormTextField';
import { AuthLayout } from '@/components/layout/AuthLayout';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useZipAvailability } from '@/hooks/useZipAvailability';
import type { AuthScreenProps } from '@/navigation/authRoutes';
import { inviteAtom } from '@/store/invite';
import { getErrorMessage } from '@/utils/errors';
import { zipSchema } from '@/utils/fieldSchemas';
import { formatZipLocation } from '@/utils/zip';
import welcomeImage from '../../../assets/images/welcome.png';
import { AuthLink } from './AuthLink';

/** In a shorter window the picture would push the button off the screen. */
const MIN_HERO_WINDOW_HEIGHT = 660;

const welcomeSchema = object({ zip: zipSchema });

export function WelcomeScreen({
  navigation,
}: AuthScreenProps<'Welcome'>): ReactElement {
  const isInvited = useAtomValue(inviteAtom) !== null;
  const isOnline = useIsOnline();
  const isHeroVisible = useWindowDimensions().height >= MIN_HERO_WINDOW_HEIGHT;
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(welcomeSchema),
    defaultValues: { zip: '' },
  });
  const {
    data: availability,
    error,
    isFetching,
    refetch,
  } = useZipAvailability(useWatch({ control, name: 'zip' }));

  const submitForm = handleSubmit(() => {
    if (availability?.isServed) {
      navigation.navigate('SignUp', { zip: availability.zip });
    } else {
      void refetch();
    }
  });

  return (
    <AuthLayout
      title="Where do you eat?"
      tagline={'One fresh meal a day,\npicked for you by a chef.'}
      hero={
        isHeroVisible && (
          <View aria-hidden style={styles.hero}>
            <Image source={welcomeImage} style={styles.image} />
          </View>
        )
      }>
      <FormTextField
        control={control}
        name="zip"
        label="ZIP code"
        icon="map-pin"
        placeholder="Home or office"
        inputMode="numeric"
        autoComplete="postal-code"
        enterKeyHint="go"
        onSubmitEditing={() => void submitForm()}
      />
      {isInvited && !availability && !error && (
        <Notice
          icon="gift"
          title="A friend invited you"
          message="Check your ZIP code to get started."
        />
      )}
      {availability?.isServed && (
        <Notice
          tone="success"
          title="We deliver here"
          message={formatZipLocation(availability)}
        />
      )}
      {!availability && error && (
        <Notice tone="error" message={getErrorMessage(error)} />
      )}
      {availability?.isServed === false ? (
        <>
          <Notice
            tone="warning"
            icon="map"
            title="Not yet here"
            message={`We don't deliver to ${formatZipLocation(availability)} yet. Join the waitlist, or try another ZIP code.`}
          />
          <AppButton
            label="Join the waitlist"
            onPress={() =>
              navigation.navigate('Waitlist', {
                zip: availability.zip,
                locationName: formatZipLocation(availability),
              })
            }
          />
        </>
      ) : (
        <AppButton
          label={availability ? 'Create account' : 'Check availability'}
          isLoading={!availability && isFetching}
          isDisabled={!availability && !isOnline}
          onPress={submitForm}
        />
      )}
      <AuthLink
        prompt="Already with us?"
        label="Sign in"
        onPress={() => navigation.navigate('SignIn')}
      />
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  hero: { aspectRatio: 2 },
  image: { width: '100%', height: '100%' },
});
