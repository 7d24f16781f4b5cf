import { useProfile, useUpdateProfile } from '../../hooks/profile/useProfile';
import { SaveErrorNotice } from '../app/SaveErrorNotice';
import { CountryList } from '../profile/CountryList';
import { Button, QueryBoundary } from '../ui';
import { StepLayout } from './StepLayout';

export function CountryStep({ step, onNext }) {
  const profileQuery = useProfile();
  const updateProfile = useUpdateProfile();
  return (
    <StepLayout
      step={step}
      title="Where do you train?"
      message="It’s your flag if you join the leaderboards."
      scrolls={false}
      footer={
        <>
          <SaveErrorNotice mutation={updateProfile} />
          <Button label="Continue" onPress={onNext} />
        </>
      }
    >
      <QueryBoundary queries={[profileQuery]} errorMessage="Your profile couldn’t be read.">
        {(profile) => (
          <CountryList
            value={profile.country}
            onChange={(country) => updateProfile.mutate({ country })}
          />
        )}
      </QueryBoundary>
    </StepLayout>
  );
}
