import {useRecyclingState} from '@shopify/flash-list';
import {useTranslation} from 'react-i18next';
import {EvenButton} from '../../assets/css/Kit/EvenButton.styles';
import {useServices} from '../../context/ServicesContext';
import useFormat from '../../hooks/useFormat';
import useToast from '../../hooks/useToast';
import {contactLinks} from '../../utils/contactLinks';
import ActionSheet from './ActionSheet';
import Stack from './Stack';

// Reaches the other side of a sale, with `message` already written.
const ContactButtons = ({person, message}) => {
  const {t} = useTranslation();
  const {links} = useServices();
  const format = useFormat();
  const toast = useToast();
  const [choosing, setChoosing] = useRecyclingState(false, [person.id]);
  const {displayName: name, phone, contactEmail} = person;

  if (!phone) {
    return null;
  }

  const opener = (url, email) => async () => {
    if (!(await links.open(url))) {
      toast.error(
        t('kit.contact.noApp', {address: email ?? format.phone(phone)}),
      );
    }
  };
  const messageTitle = t('kit.contact.messagePerson', {name});

  return (
    <Stack row wrap gap={2}>
      <EvenButton
        small
        variant="secondary"
        icon="call"
        label={t('kit.contact.call')}
        accessibilityLabel={t('kit.contact.callPerson', {name})}
        onPress={opener(contactLinks.call(phone))}
      />
      <EvenButton
        small
        variant="secondary"
        icon="chatbubble-ellipses"
        label={t('kit.contact.message')}
        accessibilityLabel={messageTitle}
        onPress={() => setChoosing(true)}
      />
      <ActionSheet
        visible={choosing}
        onClose={() => setChoosing(false)}
        title={messageTitle}
        actions={[
          {
            label: t('kit.contact.whatsApp'),
            icon: 'logo-whatsapp',
            onPress: opener(contactLinks.whatsApp(phone, message)),
          },
          {
            label: t('kit.contact.sms'),
            icon: 'chatbox-outline',
            onPress: opener(contactLinks.sms(phone, message)),
          },
          contactEmail && {
            label: t('kit.contact.email'),
            hint: contactEmail,
            icon: 'mail-outline',
            onPress: opener(
              contactLinks.email(contactEmail, message),
              contactEmail,
            ),
          },
        ]}
      />
    </Stack>
  );
};

export default ContactButtons;
