import {isEmail} from '@dallal/rules/contact';
import {profileForm} from '@dallal/rules/forms';
import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import useMe from '../../hooks/useMe';
import useToast from '../../hooks/useToast';
import {useSaveProfileMutation} from '../../store/api/account';
import {showFieldErrors} from '../../utils/forms';

// The language is saved the moment it is chosen, so no form holds it.
const schema = profileForm.omit({locale: true});

const useProfileForm = () => {
  const me = useMe();
  const toast = useToast();
  const [saveProfile, {isLoading}] = useSaveProfileMutation();
  const {control, formState, handleSubmit, setError} = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      displayName: me.displayName ?? '',
      phone: me.phone ?? (isEmail(me.identifier) ? '' : me.identifier),
      contactEmail: me.contactEmail ?? '',
      currency: me.currency,
    },
  });

  return {
    control,
    isEdited: formState.isDirty,
    isSaving: isLoading,
    save: onSaved =>
      handleSubmit(async profile => {
        const {error} = await saveProfile(profile);
        if (!error) {
          onSaved?.();
        } else if (!showFieldErrors(setError, error)) {
          toast.refusal(error);
        }
      })(),
  };
};

export default useProfileForm;
