import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {useTheme} from 'styled-components/native';
import {snugList} from '../../../assets/css/Kit/States.styles';
import {isUndecided} from '../../../utils/lots';
import Sheet from '../../Kit/Sheet';
import LotList from '../../Lots/LotList';

const USUAL_ROW = 102;

const toComeFirst = items => [
  ...items.filter(isUndecided),
  ...items.filter(item => !isUndecided(item)),
];

const LotsSheet = ({show, onClose}) => {
  const {t} = useTranslation();
  const theme = useTheme();
  const screen = useWindowDimensions();
  const items = useMemo(() => toComeFirst(show.items), [show.items]);
  // A recycled list has no height of its own, and a few lots should not hide the room.
  const fitting = content => Math.min(content, screen.height);
  const [height, setHeight] = useState(
    fitting(items.length * theme.size(USUAL_ROW) + theme.space(8)),
  );

  return (
    <Sheet visible scroll={false} title={t('room.rail.lots')} onClose={onClose}>
      <LotList
        show={show}
        items={items}
        onContentSizeChange={(width, content) => setHeight(fitting(content))}
        {...snugList(theme, height)}
      />
    </Sheet>
  );
};

export default LotsSheet;
