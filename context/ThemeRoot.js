import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useColorScheme, useWindowDimensions} from 'react-native';
import {ThemeProvider} from 'styled-components/native';
import {Page} from '../assets/css/Kit/Screen.styles';
import Direction from '../components/Kit/Direction';
import {buildTheme} from '../constants/theme';
import {useServices} from './ServicesContext';

const ThemeRoot = ({appearance, children}) => {
  const {i18n} = useTranslation();
  const {useTextScale} = useServices().display;
  const textScale = useTextScale();
  const {width} = useWindowDimensions();
  const system = useColorScheme();
  const dark = (appearance === 'system' ? system : appearance) === 'dark';
  const isRtl = i18n.language === 'ar';
  const theme = useMemo(
    () => buildTheme({dark, isRtl, width, textScale}),
    [dark, isRtl, width, textScale],
  );

  return (
    <ThemeProvider theme={theme}>
      <Direction fill>
        <Page>{children}</Page>
      </Direction>
    </ThemeProvider>
  );
};

export default ThemeRoot;
