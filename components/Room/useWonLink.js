import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

const useWonLink = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return {
    label: t('room.result.goToWon'),
    onPress: () => navigation.popTo('Tabs', {screen: 'Won'}),
  };
};

export default useWonLink;
