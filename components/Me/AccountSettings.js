import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import useConfirm from '../../hooks/useConfirm';
import useFormat from '../../hooks/useFormat';
import useMe from '../../hooks/useMe';
import useToast from '../../hooks/useToast';
import {deleteAccount} from '../../store/session';
import Row from '../Kit/Row';
import useSignOut from '../Profile/useSignOut';
import RowGroup from './RowGroup';

const AccountSettings = () => {
  const {t} = useTranslation();
  const identifier = useFormat().identifier(useMe().identifier);
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const toast = useToast();
  const signOut = useSignOut();
  const [isDeleting, setDeleting] = useState(false);

  const askToDelete = async () => {
    const agreed = await confirm({
      title: t('me.delete.title'),
      message: t('me.delete.message'),
      confirmLabel: t('me.delete.confirm'),
      destructive: true,
    });
    if (agreed) {
      setDeleting(true);
      await dispatch(deleteAccount()).catch(toast.refusal);
      setDeleting(false);
    }
  };

  return (
    <RowGroup title={t('me.account')}>
      <Row
        icon="log-out-outline"
        tone="muted"
        title={t('me.signOut.row')}
        label={t('me.signOut.row')}
        subtitle={t('me.signedInAs', {identifier})}
        trailing={null}
        onPress={signOut}
      />
      <Row
        icon="trash-outline"
        tone="danger"
        title={t('me.delete.row')}
        trailing={null}
        disabled={isDeleting}
        onPress={askToDelete}
      />
    </RowGroup>
  );
};

export default AccountSettings;
