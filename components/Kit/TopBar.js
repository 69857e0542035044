import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Bar, BarMiddle, BarRow} from '../../assets/css/Kit/Screen.styles';
import {useInsideTab} from '../../hooks/useBottomClearance';
import IconButton from './IconButton';
import Text from './Text';

const TopBar = ({title, subtitle, back, actions = [], bar}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const insideTab = useInsideTab();
  const {top} = useSafeAreaInsets();
  const line = {tone: 'onBar', numberOfLines: 1, maxScale: 1.4};

  return (
    <Bar $top={top}>
      <BarRow>
        {(back ?? !insideTab) && (
          <IconButton
            icon="arrow-back"
            label={t('kit.back')}
            tone="onBar"
            onPress={() => navigation.goBack()}
          />
        )}
        <BarMiddle>
          {bar ?? (
            <Text role="heading" variant="heading" {...line}>
              {title}
            </Text>
          )}
          {subtitle ? (
            <Text variant="caption" {...line}>
              {subtitle}
            </Text>
          ) : null}
        </BarMiddle>
        {actions.filter(Boolean).map(action => (
          <IconButton key={action.label} tone="onBar" {...action} />
        ))}
      </BarRow>
    </Bar>
  );
};

export default TopBar;
