import {useTranslation} from 'react-i18next';
import useLeaveGuard from '../../hooks/useLeaveGuard';
import useToast from '../../hooks/useToast';
import Button from '../Kit/Button';
import Screen from '../Kit/Screen';
import ContactFields from '../Profile/ContactFields';
import useProfileForm from '../Profile/useProfileForm';

const EditProfile = ({navigation}) => {
  const {t} = useTranslation();
  const toast = useToast();
  const {control, save, isEdited, isSaving} = useProfileForm();
  const leave = useLeaveGuard(isEdited);

  const finish = () => {
    toast.success(t('me.saved'));
    leave(navigation.goBack);
  };

  return (
    <Screen
      scroll
      title={t('me.editProfile')}
      footer={
        <Button
          label={t('kit.save')}
          loading={isSaving}
          onPress={() => save(finish)}
        />
      }>
      <ContactFields control={control} />
    </Screen>
  );
};

export default EditProfile;
