import {LIMITS} from '@dallal/rules/limits';
import {isFrozen} from '@dallal/rules/shows';
import {useNavigation} from '@react-navigation/native';
import {useCallback, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';
import {useTheme} from 'styled-components/native';
import {
  Toolbar,
  WideButton,
  itemsContent,
} from '../../assets/css/ShowEditor.styles';
import usePullToRefresh from '../../hooks/usePullToRefresh';
import useToast from '../../hooks/useToast';
import {useReorderItemsMutation} from '../../store/api/selling';
import {moved} from '../../utils/order';
import Button from '../Kit/Button';
import EmptyState from '../Kit/EmptyState';
import ItemCard from './ItemCard';
import ItemOptions from './ItemOptions';

const ItemList = ({show, editable, onRefresh}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const theme = useTheme();
  const toast = useToast();
  const refreshControl = usePullToRefresh(onRefresh);
  const [reorder] = useReorderItemsMutation();
  const [arranging, setArranging] = useState(false);
  const [chosen, setChosen] = useState(null);
  const {id: showId, items} = show;
  const queue = useMemo(
    () => items.filter(item => !isFrozen(item)).map(item => item.id),
    [items],
  );
  const arrangeable = queue.length > 1;

  const openEditor = useCallback(
    item => navigation.navigate('ItemEditor', {showId, itemId: item?.id}),
    [navigation, showId],
  );
  const openOptions = useCallback(
    item => setChosen({item, sheet: 'options'}),
    [],
  );
  const shift = useCallback(
    (item, step) => {
      const from = queue.indexOf(item.id);
      reorder({showId, itemIds: moved(queue, from, from + step)})
        .unwrap()
        .catch(toast.refusal);
    },
    [queue, reorder, showId, toast],
  );
  const add = editable && {
    icon: 'add',
    label: t(
      items.length < LIMITS.items ? 'selling.items.add' : 'selling.items.full',
    ),
    disabled: items.length >= LIMITS.items,
    onPress: () => openEditor(),
  };

  return (
    <>
      {editable && items.length > 0 && (
        <Toolbar>
          <WideButton small variant="secondary" {...add} />
          {arrangeable && (
            <Button
              small
              variant={arranging ? 'primary' : 'ghost'}
              icon={arranging ? 'checkmark' : 'swap-vertical'}
              label={t(
                arranging ? 'selling.items.arranged' : 'selling.items.arrange',
              )}
              onPress={() => setArranging(!arranging)}
            />
          )}
        </Toolbar>
      )}
      <FlatList
        data={items}
        windowSize={7}
        maxToRenderPerBatch={4}
        contentContainerStyle={itemsContent(theme)}
        refreshControl={refreshControl}
        renderItem={({item}) => (
          <ItemCard
            item={item}
            currency={show.currency}
            arranging={arranging && arrangeable}
            first={item.id === queue[0]}
            last={item.id === queue.at(-1)}
            onEdit={openEditor}
            onOptions={openOptions}
            onShift={arranging ? shift : undefined}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="pricetags-outline"
            title={t('selling.items.none')}
            message={editable && t('selling.items.noneHint')}
            action={add}
          />
        }
      />
      <ItemOptions
        show={show}
        chosen={chosen}
        onChoose={setChosen}
        onEdit={openEditor}
        onShift={arrangeable && shift}
      />
    </>
  );
};

export default ItemList;
