import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import useMe from '../../hooks/useMe';
import useSavedSwitch from '../../hooks/useSavedSwitch';
import {offerAlerts} from '../../store/api/alerts';
import {useSetFollowMutation} from '../../store/api/browse';
import Button from './Button';
import IconButton from './IconButton';

const FollowButton = ({
  seller,
  following,
  iconOnly,
  small,
  short = small,
  variant,
  style,
}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const me = useMe();
  const [setFollow] = useSetFollowMutation();
  const [followed, choose] = useSavedSwitch(following, on =>
    setFollow({sellerId: seller.id, on}),
  );

  const follow = () => {
    choose(true);
    dispatch(offerAlerts());
  };

  if (seller.deleted || seller.id === me.id) {
    return null;
  }
  const look = followed
    ? {
        variant: 'outline',
        tone: 'text',
        icon: 'checkmark',
        label: t('kit.follow.on'),
        onPress: () => choose(false),
      }
    : {
        variant,
        label: t(short ? 'kit.follow.short' : 'kit.follow.off'),
        onPress: follow,
      };
  return iconOnly ? (
    <IconButton
      variant="tinted"
      icon={look.icon ?? 'person-add'}
      tone={look.tone}
      label={look.label}
      onPress={look.onPress}
    />
  ) : (
    <Button small={small} style={style} {...look} />
  );
};

export default FollowButton;
