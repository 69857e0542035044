import {useTranslation} from 'react-i18next';
import useMe from '../../hooks/useMe';
import useSavedSwitch from '../../hooks/useSavedSwitch';
import {useSetFollowMutation} from '../../store/api/browse';
import Button from './Button';

const FollowButton = ({seller, following, small, style}) => {
  const {t} = useTranslation();
  const me = useMe();
  const [setFollow] = useSetFollowMutation();
  const [followed, choose] = useSavedSwitch(following, on =>
    setFollow({sellerId: seller.id, on}),
  );

  if (seller.deleted || seller.id === me.id) {
    return null;
  }
  const look = followed
    ? {variant: 'secondary', icon: 'checkmark', label: t('kit.follow.on')}
    : {icon: 'add', label: t(small ? 'kit.follow.short' : 'kit.follow.off')};
  return (
    <Button
      small={small}
      style={style}
      onPress={() => choose(!followed)}
      {...look}
    />
  );
};

export default FollowButton;
