import {LIMITS} from '@dallal/rules/limits';
import {cleanLine} from '@dallal/rules/text';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {SearchInput} from '../../assets/css/Browse.styles';
import useThrottled from '../../hooks/useThrottled';
import EmptyState from '../Kit/EmptyState';
import Icon from '../Kit/Icon';
import IconButton from '../Kit/IconButton';
import Screen from '../Kit/Screen';
import CategoryShelf from './CategoryShelf';
import SearchResults from './SearchResults';

const SEARCH_INTERVAL_MS = 400;

const Search = () => {
  const {t} = useTranslation();
  const input = useRef(null);
  const [typed, setTyped] = useState('');
  const words = useThrottled(cleanLine(typed), SEARCH_INTERVAL_MS);

  const startOver = () => {
    setTyped('');
    input.current.focus();
  };

  return (
    <Screen
      wide
      scroll={!words}
      bar={
        <SearchInput
          ref={input}
          autoFocus
          autoCorrect={false}
          enterKeyHint="search"
          maxLength={LIMITS.search}
          label={t('kit.search')}
          placeholder={t('browse.search.placeholder')}
          leading={<Icon name="search" size={18} tone="muted" />}
          trailing={
            typed !== '' && (
              <IconButton
                icon="close-circle"
                size={18}
                tone="muted"
                label={t('browse.search.clear')}
                onPress={startOver}
              />
            )
          }
          value={typed}
          onChangeText={setTyped}
        />
      }>
      {words ? (
        <SearchResults words={words} />
      ) : (
        <>
          <CategoryShelf />
          <EmptyState
            icon="search-outline"
            title={t('browse.search.prompt')}
            message={t('browse.search.hint')}
          />
        </>
      )}
    </Screen>
  );
};

export default Search;
