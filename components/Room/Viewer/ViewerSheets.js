import {useTranslation} from 'react-i18next';
import {isUndecided} from '../../../utils/lots';
import BudgetSheet from '../../Kit/BudgetSheet';
import LotList from '../../Kit/LotList';
import LotSheet from '../../Kit/LotSheet';
import MaximumSheet from '../../Kit/MaximumSheet';
import Sheet from '../../Kit/Sheet';
import {itemOf} from '../lots';
import PersonSheet from '../PersonSheet';

const toComeFirst = items => [
  ...items.filter(isUndecided),
  ...items.filter(item => !isUndecided(item)),
];

/** The sheet that is open. One about a lot keeps to that lot when the show moves on. */
const ViewerSheets = ({show, sheet, onClose}) => {
  const {t} = useTranslation();
  const item = itemOf(show, sheet?.itemId);
  return (
    <>
      <Sheet
        visible={sheet?.name === 'lots'}
        scroll={false}
        title={t('room.rail.lots')}
        onClose={onClose}>
        <LotList show={show} items={toComeFirst(show.items)} />
      </Sheet>
      <BudgetSheet
        visible={sheet?.name === 'budget'}
        show={show}
        onClose={onClose}
      />
      {item && sheet.name === 'maximum' && isUndecided(item) && (
        <MaximumSheet visible show={show} item={item} onClose={onClose} />
      )}
      {item && sheet.name === 'lot' && (
        <LotSheet planning show={show} item={item} onClose={onClose} />
      )}
      <PersonSheet
        person={sheet?.person}
        message={sheet?.message}
        onClose={onClose}
      />
    </>
  );
};

export default ViewerSheets;
