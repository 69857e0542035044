import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import useConfirm from '../../hooks/useConfirm';
import {signOut} from '../../store/session';

const useSignOut = () => {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const dispatch = useDispatch();

  return async () => {
    const agreed = await confirm({
      title: t('me.signOut.title'),
      message: t('me.signOut.message'),
      confirmLabel: t('me.signOut.row'),
    });
    if (agreed) {
      dispatch(signOut());
    }
  };
};

export default useSignOut;
