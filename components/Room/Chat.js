import {memo, useCallback, useEffect, useMemo, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {useDispatch} from 'react-redux';
import {ChatSpace, Lines, Unread} from '../../assets/css/Room/Chat.styles';
import useBlockedIds from '../../hooks/useBlockedIds';
import useThrottled from '../../hooks/useThrottled';
import {chatPaused, chatResumed} from '../../store/room/slice';
import Button from '../Kit/Button';
import ChatLine from './ChatLine';
import useRoom from './useRoom';

// The band and the dock take about this much. Chat may cover a share of the rest.
const FRAME_HEIGHT = 340;
const SHARE_OF_STAGE = 0.35;
const TWO_LINES = 88;
const READING_OFFSET = 24;
// Only Android can fade a list's edge without a masking library.
const FADING_EDGE = 32;
// Nobody reads faster, and a flood of chat must leave the phone free to take a bid.
const REDRAW_MS = 400;

/** The newest messages. Scrolling back holds them still, so that one can be read and tapped. */
const Messages = memo(({chat, sellerId, onChoose}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {height} = useWindowDimensions();
  const list = useRef(null);
  const blockedIds = useBlockedIds();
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
  // A list starts at its newest message, whatever the last one was showing.
  useEffect(() => () => dispatch(chatResumed()), [dispatch]);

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
        fadingEdgeLength={FADING_EDGE}
        keyboardShouldPersistTaps="handled"
        onScroll={follow}
        $height={Math.max(
          TWO_LINES,
          Math.round((height - FRAME_HEIGHT) * SHARE_OF_STAGE),
        )}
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
});

const Chat = props => {
  const chat = useThrottled(
    useRoom(room => room.chat),
    REDRAW_MS,
  );
  return <Messages chat={chat} {...props} />;
};

export default Chat;
