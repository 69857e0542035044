import {memo, useCallback, useMemo, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {useDispatch} from 'react-redux';
import {ChatSpace, Lines, Unread} from '../../assets/css/Room/Chat.styles';
import useBlockedIds from '../../hooks/useBlockedIds';
import {chatPaused, chatResumed} from '../../store/room/slice';
import Button from '../Kit/Button';
import ChatLine from './ChatLine';
import useRoom from './useRoom';

const SHARE_OF_SCREEN = 0.21;
const READING_OFFSET = 24;

/** The newest messages. Scrolling back holds them still, so that one can be read and tapped. */
const Chat = ({sellerId, onChoose}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {height} = useWindowDimensions();
  const list = useRef(null);
  const blockedIds = useBlockedIds();
  const chat = useRoom(room => room.chat);
  const unread = useRoom(room => room.unread?.length);

  const messages = useMemo(
    () => chat.filter(({userId}) => !blockedIds.includes(userId)).reverse(),
    [blockedIds, chat],
  );
  const renderItem = useCallback(
    ({item}) => (
      <ChatLine
        message={item}
        fromSeller={item.userId === sellerId}
        onChoose={onChoose}
      />
    ),
    [onChoose, sellerId],
  );
  const follow = ({nativeEvent}) => {
    const reading = nativeEvent.contentOffset.y > READING_OFFSET;
    if (reading !== (unread !== undefined)) {
      dispatch(reading ? chatPaused() : chatResumed());
    }
  };

  return (
    <ChatSpace>
      <Lines
        inverted
        ref={list}
        aria-label={t('room.chat.title')}
        data={messages}
        renderItem={renderItem}
        initialNumToRender={5}
        windowSize={2}
        showsVerticalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        onScroll={follow}
        $height={Math.round(height * SHARE_OF_SCREEN)}
      />
      {unread > 0 && (
        <Unread>
          <Button
            small
            icon="arrow-down"
            label={t('room.chat.unread')}
            onPress={() =>
              list.current.scrollToOffset({offset: 0, animated: false})
            }
          />
        </Unread>
      )}
    </ChatSpace>
  );
};

export default memo(Chat);
