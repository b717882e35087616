import {type Profile, type ProfileUpdate, useProfile, useUpdateProfile} from '../api/profile';
import {useErrorToast} from './useErrorToast';

type StudySettings = {
  /** Null until onboarding has set them. */
  settings: ProfileUpdate | null;
  saveSettings: (changes: Partial<ProfileUpdate>) => void;
};

/** Returns a change while it is being saved, and the saved settings again if the save fails. */
export function useStudySettings(): StudySettings {
  const showError = useErrorToast();
  const profile = useProfile().data;
  const profileUpdate = useUpdateProfile();
  const settings = profileUpdate.isPending ? profileUpdate.variables : pickSettings(profile);

  function saveSettings(changes: Partial<ProfileUpdate>) {
    if (settings !== null) {
      // The `onError` of `mutate` would not run once the learner has left the screen.
      profileUpdate.mutateAsync({...settings, ...changes}).catch(showError);
    }
  }

  return {settings, saveSettings};
}

function pickSettings(profile: Profile | undefined): ProfileUpdate | null {
  if (!profile?.goal || !profile.translationLang) {
    return null;
  }
  const {goal, translationLang, examDate, targetScore} = profile;
  return {goal, translationLang, examDate, targetScore};
}
