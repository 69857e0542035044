import {isFrozen} from '@dallal/rules/shows';
import {cleanFigure} from '@dallal/rules/text';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {WideButton} from '../../assets/css/Kit/WideButton.styles';
import useToast from '../../hooks/useToast';
import Button from '../Kit/Button';
import Field from '../Kit/Field';
import Input from '../Kit/Input';
import Sheet from '../Kit/Sheet';
import Stack from '../Kit/Stack';

const MoveSheet = ({items, item, onShift, onClose}) => {
  const {t} = useTranslation();
  const toast = useToast();
  const [typed, setTyped] = useState('');
  // Only a place that a pending item holds can be taken.
  const places = items
    .filter(other => !isFrozen(other))
    .map(other => other.position);
  const now = item.position;
  const ends = {first: places[0], last: places.at(-1)};
  const wanted = Number(cleanFigure(typed));

  const moveTo = number => {
    onClose();
    onShift(places.indexOf(number) - places.indexOf(now));
    toast.success(t('selling.move.done', {number}));
  };

  return (
    <Sheet
      visible
      title={t('selling.move.title', {title: item.title})}
      onClose={onClose}
      footer={
        <Button
          label={t('selling.move.confirm')}
          disabled={!places.includes(wanted)}
          onPress={() => moveTo(wanted)}
        />
      }>
      <Stack row wrap gap={2}>
        {Object.entries(ends).map(([end, number]) => (
          <WideButton
            small
            key={end}
            variant="secondary"
            label={t(`selling.move.${end}`)}
            disabled={number === now}
            onPress={() => moveTo(number)}
          />
        ))}
      </Stack>
      <Field
        label={t('selling.move.number')}
        hint={t('selling.move.range', {now, ...ends})}>
        <Input
          label={t('selling.move.number')}
          inputMode="numeric"
          invalid={typed !== '' && !places.includes(wanted)}
          value={typed}
          onChangeText={setTyped}
        />
      </Field>
    </Sheet>
  );
};

export default MoveSheet;
