import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {Label} from '../../assets/css/Kit/Controls.styles';
import {Bubble, Line} from '../../assets/css/Room/Chat.styles';

const ChatLine = ({message, fromSeller, onChoose}) => {
  const {t} = useTranslation();
  const {userId, displayName, text} = message;
  return (
    <Line
      label={`${displayName}: ${text}`}
      onPress={() => onChoose({person: {id: userId, displayName}, message})}>
      <Bubble>
        <Label
          variant="caption"
          weight="semibold"
          tone={fromSeller ? 'star' : 'brand'}
          maxScale={1.5}
          numberOfLines={1}>
          {fromSeller
            ? t('room.chat.seller', {name: displayName})
            : displayName}
        </Label>
        <Label variant="label" weight="regular" tone="white" maxScale={1.5}>
          {text}
        </Label>
      </Bubble>
    </Line>
  );
};

export default memo(ChatLine);
