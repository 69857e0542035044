import {useTranslation} from 'react-i18next';
import {AccessibilityInfo} from 'react-native';
import {useSelector} from 'react-redux';
import {useServices} from '../../../context/ServicesContext';
import {
  selectControls,
  selectOpenId,
  selectWonId,
} from '../../../store/room/selectors';
import {itemOf} from '../lots';
import useChange from '../useChange';

const FELT = {winning: 'success', outbid: 'warning'};

/** Lets a buyer feel and hear the lead change hands and the hammer fall. */
const Announcer = ({show}) => {
  const {t} = useTranslation();
  const {haptics} = useServices();
  const position = useSelector(state => selectControls(state, show)?.position);
  const openId = useSelector(selectOpenId);
  const wonId = useSelector(selectWonId);
  const say = AccessibilityInfo.announceForAccessibility;

  useChange(position, () => {
    if (FELT[position]) {
      haptics.play(FELT[position]);
      say(t(`room.position.${position}`));
    }
  });

  useChange(openId, (id, closedId) => {
    const item = itemOf(show, id ?? closedId);
    if (wonId) {
      haptics.play('success');
      say(t('room.result.won'));
    } else if (item) {
      haptics.play('tap');
      say(`${item.title}: ${t(`kit.status.${item.status}`)}`);
    }
  });

  return null;
};

export default Announcer;
