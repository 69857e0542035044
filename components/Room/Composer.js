import {chatText} from '@dallal/rules/fields';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {Draft} from '../../assets/css/Room/Chat.styles';
import useToast from '../../hooks/useToast';
import Banner from '../Kit/Banner';
import IconButton from '../Kit/IconButton';
import useRequest from './useRequest';
import useRoom from './useRoom';

const Composer = ({showId, chatShown, onShowChat}) => {
  const {t} = useTranslation();
  const toast = useToast();
  const ask = useRequest();
  const muted = useRoom(room => room.muted);
  const [draft, setDraft] = useState('');

  const send = async () => {
    if (draft.trim() === '') {
      return;
    }
    const {data: text, error} = chatText.safeParse(draft);
    if (error) {
      toast.error(t(`fields.${error.issues[0].message}`));
      return;
    }
    setDraft('');
    onShowChat(true);
    Keyboard.dismiss();
    if (!(await ask('chat:send', {showId, text}))) {
      setDraft(typedSince => `${draft} ${typedSince}`.trim());
    }
  };

  if (muted) {
    return <Banner icon="volume-mute" message={t('refusals.muted')} />;
  }
  return (
    <Draft
      label={t('room.chat.message')}
      placeholder={t('room.chat.placeholder')}
      enterKeyHint="send"
      value={draft}
      onChangeText={setDraft}
      onSubmitEditing={send}
      trailing={
        draft === '' ? (
          <IconButton
            icon={chatShown ? 'eye-off-outline' : 'chatbubbles-outline'}
            size={20}
            tone="white"
            label={t(chatShown ? 'room.chat.hide' : 'room.chat.show')}
            onPress={() => onShowChat(!chatShown)}
          />
        ) : (
          <IconButton
            icon="send"
            tone="brand"
            label={t('room.chat.send')}
            onPress={send}
          />
        )
      }
    />
  );
};

export default Composer;
