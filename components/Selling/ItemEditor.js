import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import EmptyState from '../Kit/EmptyState';
import Screen from '../Kit/Screen';
import ItemForm from './ItemForm';
import WithShow from './WithShow';

const ItemEditor = ({route}) => {
  const {t} = useTranslation();
  const {showId, itemId} = route.params;
  const [added, setAdded] = useState([]);
  const title = t(itemId ? 'selling.item.edit' : 'selling.item.new');

  return (
    <WithShow showId={showId} title={title}>
      {show => {
        const index = show.items.findIndex(item => item.id === itemId);
        // What was just added is counted before the show has been read again.
        const count = new Set([...show.items, ...added].map(({id}) => id)).size;
        return itemId && index < 0 ? (
          <Screen title={title}>
            <EmptyState
              icon="pricetag-outline"
              title={t('selling.item.gone')}
            />
          </Screen>
        ) : (
          <ItemForm
            key={itemId ?? added.length}
            title={title}
            show={show}
            item={show.items[index]}
            number={(itemId ? index : count) + 1}
            previous={added.at(-1)}
            onAdded={item => setAdded([...added, item])}
          />
        );
      }}
    </WithShow>
  );
};

export default ItemEditor;
