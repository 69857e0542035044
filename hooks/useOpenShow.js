import {useNavigation} from '@react-navigation/native';

const useOpenShow = () => {
  const navigation = useNavigation();
  return ({id, status}) =>
    navigation.navigate(status === 'live' ? 'LiveRoom' : 'ShowDetail', {
      showId: id,
    });
};

export default useOpenShow;
