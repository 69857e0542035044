import {foldText} from '@dallal/rules/text';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Choices} from '../../assets/css/Kit/Sheet.styles';
import Icon from './Icon';
import Input from './Input';
import Row from './Row';
import Sheet from './Sheet';
import Stack from './Stack';
import Text from './Text';

const Options = ({options, value, onChoose, searchable}) => {
  const {t} = useTranslation();
  const [typed, setTyped] = useState('');
  const sought = foldText(typed);
  const matches = options.filter(({label, hint = '', keywords = ''}) =>
    foldText(`${label} ${hint} ${keywords}`).includes(sought),
  );

  const drawOption = ({item: option}) => (
    <Row
      key={String(option.value)}
      role="radio"
      aria-checked={option.value === value}
      title={option.label}
      value={option.hint}
      trailing={
        option.value === value ? (
          <Icon name="checkmark-circle" size={24} tone="brand" />
        ) : (
          <Icon name="ellipse-outline" size={24} tone="placeholder" />
        )
      }
      onPress={() => onChoose(option.value)}
    />
  );

  if (!searchable) {
    return options.map(item => drawOption({item}));
  }
  return (
    <>
      <Stack pad={4}>
        <Input
          label={t('kit.search')}
          placeholder={t('kit.search')}
          leading={<Icon name="search" tone="muted" />}
          autoCorrect={false}
          value={typed}
          onChangeText={setTyped}
        />
      </Stack>
      <Choices
        data={matches}
        keyExtractor={option => option.value}
        renderItem={drawOption}
        ListEmptyComponent={
          <Text tone="muted" align="center">
            {t('kit.noMatch')}
          </Text>
        }
      />
    </>
  );
};

const OptionSheet = ({visible, onClose, title, onChange, ...props}) => (
  <Sheet
    flush
    tall={props.searchable}
    scroll={!props.searchable}
    visible={visible}
    onClose={onClose}
    title={title}>
    <Options
      onChoose={value => {
        onClose();
        onChange(value);
      }}
      {...props}
    />
  </Sheet>
);

export default OptionSheet;
