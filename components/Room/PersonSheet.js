import {useTranslation} from 'react-i18next';
import useBlock from '../../hooks/useBlock';
import useMe from '../../hooks/useMe';
import useReport from '../../hooks/useReport';
import ActionSheet from '../Kit/ActionSheet';

/** What can be done about a person, or a message of theirs. The host's `actions` come first. */
const PersonSheet = ({person, message, actions = [], onClose}) => {
  const {t} = useTranslation();
  const report = useReport();
  const {block} = useBlock();
  const other = useMe().id !== person?.id;

  const offered = [
    ...actions,
    other &&
      message && {
        icon: 'flag-outline',
        label: t('room.person.reportMessage'),
        hint: message.text,
        onPress: () => report({targetType: 'message', targetId: message.id}),
      },
    other && {
      icon: 'person-outline',
      label: t('room.person.report'),
      onPress: () => report({targetType: 'user', targetId: person.id}),
    },
    other && {
      destructive: true,
      icon: 'ban-outline',
      label: t('room.person.block'),
      onPress: () => block(person),
    },
  ];

  return (
    <ActionSheet
      visible={Boolean(person) && offered.some(Boolean)}
      title={person?.displayName}
      actions={offered}
      onClose={onClose}
    />
  );
};

export default PersonSheet;
