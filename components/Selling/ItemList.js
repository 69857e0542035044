import {LIMITS} from '@dallal/rules/limits';
import {useNavigation} from '@react-navigation/native';
import {useCallback, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useTheme} from 'styled-components/native';
import {WideButton} from '../../assets/css/Kit/WideButton.styles';
import {Toolbar, itemsContent} from '../../assets/css/ShowEditor.styles';
import usePullToRefresh from '../../hooks/usePullToRefresh';
import useQueue from '../../hooks/useQueue';
import {findItems} from '../../utils/findItems';
import Button from '../Kit/Button';
import EmptyState from '../Kit/EmptyState';
import RecycledList from '../Kit/RecycledList';
import ItemFinder from '../Lots/ItemFinder';
import ItemCard from './ItemCard';
import ItemOptions from './ItemOptions';

const ItemList = ({show, editable, onRefresh}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const theme = useTheme();
  const refreshControl = usePullToRefresh(onRefresh);
  const [sought, setSought] = useState('');
  const [arranging, setArranging] = useState(false);
  const [chosen, setChosen] = useState(null);
  const {id: showId, items} = show;
  const {queue, shift} = useQueue(show);
  const found = useMemo(() => findItems(items, sought), [items, sought]);
  const arrangeable = queue.length > 1;

  const openEditor = useCallback(
    item => navigation.navigate('ItemEditor', {showId, itemId: item?.id}),
    [navigation, showId],
  );
  const openOptions = useCallback(
    item => setChosen({item, sheet: 'options'}),
    [],
  );
  const add = editable && {
    icon: 'add',
    label: t(
      items.length < LIMITS.items ? 'selling.items.add' : 'selling.items.full',
    ),
    disabled: items.length >= LIMITS.items,
    onPress: () => {
      setSought('');
      openEditor();
    },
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
              onPress={() => {
                setSought('');
                setArranging(!arranging);
              }}
            />
          )}
        </Toolbar>
      )}
      <RecycledList
        data={found}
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
        ListHeaderComponent={
          arranging ? null : (
            <ItemFinder
              total={items.length}
              value={sought}
              onChange={setSought}
            />
          )
        }
        ListEmptyComponent={
          items.length > 0 ? (
            <EmptyState icon="search" title={t('selling.find.none')} />
          ) : (
            <EmptyState
              icon="pricetags-outline"
              title={t('selling.items.none')}
              message={editable && t('selling.items.noneHint')}
              action={add}
            />
          )
        }
      />
      <ItemOptions
        show={show}
        chosen={chosen}
        onChoose={setChosen}
        onEdit={openEditor}
        onShift={
          arrangeable &&
          ((item, places) => {
            setSought('');
            shift(item, places);
          })
        }
      />
    </>
  );
};

export default ItemList;
