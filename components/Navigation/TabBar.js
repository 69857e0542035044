import {useTranslation} from 'react-i18next';
import {useTheme} from 'styled-components/native';
import {
  Bar,
  Dock,
  Dot,
  Glyph,
  Ground,
  Slot,
  SlotLabel,
} from '../../assets/css/TabBar.styles';
import {useOffersQuery} from '../../store/api/wins';
import Icon from '../Kit/Icon';
import GoLiveDisc from './GoLiveDisc';

const LOOKS = {
  Home: {icon: 'home', hue: 'home'},
  Won: {icon: 'trophy', hue: 'won'},
  MyShows: {icon: 'albums', hue: 'shows'},
  Account: {icon: 'person', hue: 'account'},
};

const TabBar = ({state, navigation, insets}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {data: offers} = useOffersQuery();

  const tabs = state.routes.map(({key, name}, index) => {
    const {icon, hue} = LOOKS[name];
    const tone = colors.tabs[hue];
    const selected = index === state.index;
    const hasOffer = name === 'Won' && offers?.length > 0;
    const select = () => {
      navigation.emit({type: 'tabPress', target: key});
      navigation.navigate(name);
    };
    return (
      <Slot
        key={key}
        role="tab"
        label={t(`shell.tabs.${name}`)}
        aria-selected={selected}
        accessibilityHint={hasOffer ? t('shell.offerWaiting') : undefined}
        onPress={select}>
        <Glyph $tone={selected && tone}>
          <Icon
            name={selected ? icon : `${icon}-outline`}
            size={20}
            tone={tone}
          />
          {hasOffer && <Dot />}
        </Glyph>
        <SlotLabel
          weight={selected ? 'bold' : 'medium'}
          tone={selected ? tone : 'muted'}>
          {t(`shell.tabs.${name}`)}
        </SlotLabel>
      </Slot>
    );
  });

  return (
    <>
      <Ground $bottom={insets.bottom} />
      <Dock $bottom={insets.bottom}>
        <Bar role="tablist">
          {tabs.slice(0, 2)}
          <GoLiveDisc navigation={navigation} />
          {tabs.slice(2)}
        </Bar>
      </Dock>
    </>
  );
};

export default TabBar;
