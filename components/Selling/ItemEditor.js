import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import EmptyState from '../Kit/EmptyState';
import Screen from '../Kit/Screen';
import ItemForm from './ItemForm';
import WithShow from './WithShow';

const ItemEditor = ({route}) => {
  const {t} = useTranslation();
  const {showId, itemId} = route.params;
  const [added, setAdded] = useState();
  const title = t(itemId ? 'selling.item.edit' : 'selling.item.new');

  return (
    <WithShow showId={showId} title={title}>
      {show => {
        const item = show.items.find(({id}) => id === itemId);
        // What was just added is counted before the show has been read again.
        const last = Math.max(
          show.items.at(-1)?.position ?? 0,
          added?.position ?? 0,
        );
        return itemId && !item ? (
          <Screen title={title}>
            <EmptyState
              icon="pricetag-outline"
              title={t('selling.item.gone')}
            />
          </Screen>
        ) : (
          <ItemForm
            key={itemId ?? added?.id}
            title={title}
            show={show}
            item={item}
            number={item?.position ?? last + 1}
            previous={added}
            onAdded={setAdded}
          />
        );
      }}
    </WithShow>
  );
};

export default ItemEditor;
