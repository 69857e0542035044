import {isUndecided} from '../../../utils/lots';
import BudgetSheet from '../../Lots/BudgetSheet';
import LotSheet from '../../Lots/LotSheet';
import MaximumSheet from '../../Lots/MaximumSheet';
import {itemOf} from '../lots';
import PersonSheet from '../PersonSheet';
import LotsSheet from './LotsSheet';

/** The sheet that is open. One about a lot keeps to that lot when the show moves on. */
const ViewerSheets = ({show, sheet, onClose}) => {
  const item = itemOf(show, sheet?.itemId);
  return (
    <>
      {sheet?.name === 'lots' && <LotsSheet show={show} onClose={onClose} />}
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
