import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo} from 'react-native';
import {useDispatch} from 'react-redux';
import {noticeRead} from '../../store/room/slice';
import Banner from '../Kit/Banner';
import {itemOf} from './lots';
import useRoom from './useRoom';
import useWonLink from './useWonLink';

const SHOWN_MS = 8000;

/** Passing news: a void, a win whose result has left the dock, or lots that closed unseen. */
const RoomNotice = ({show}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const wonLink = useWonLink();
  const notice = useRoom(room => room.notice);

  const win = {tone: 'success', icon: 'trophy', action: wonLink};
  const banners = {
    voided: ({own, name}) => ({
      message: t(own ? 'room.notice.voidedOwn' : 'room.notice.voided', {name}),
    }),
    accountClosed: () => ({message: t('room.notice.accountClosed')}),
    won: ({itemId}) => ({
      ...win,
      message: t('room.notice.won', {
        number: itemOf(show, itemId)?.position,
      }),
    }),
    missed: ({closed, won}) =>
      won > 0
        ? {...win, message: t('room.notice.missedWins', {count: won})}
        : {tone: 'brand', message: t('room.notice.missed', {count: closed})},
  };
  const banner = notice && banners[notice.kind](notice);
  const message = banner?.message;

  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
      const timer = setTimeout(() => dispatch(noticeRead()), SHOWN_MS);
      return () => clearTimeout(timer);
    }
  }, [dispatch, message]);

  return banner && <Banner {...banner} />;
};

export default RoomNotice;
