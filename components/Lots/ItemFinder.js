import {useTranslation} from 'react-i18next';
import {ListHead} from '../../assets/css/Kit/States.styles';
import Icon from '../Kit/Icon';
import IconButton from '../Kit/IconButton';
import Input from '../Kit/Input';

const QUICKER_TO_SCROLL = 12;

/** The search box over a seller's long list of items. */
const ItemFinder = ({total, value, onChange}) => {
  const {t} = useTranslation();
  return (
    (total > QUICKER_TO_SCROLL || value !== '') && (
      <ListHead>
        <Input
          label={t('selling.find.label')}
          placeholder={t('selling.find.label')}
          enterKeyHint="search"
          autoCorrect={false}
          value={value}
          onChangeText={onChange}
          leading={<Icon name="search" size={18} tone="muted" />}
          trailing={
            value !== '' && (
              <IconButton
                icon="close-circle"
                tone="muted"
                size={18}
                label={t('selling.find.clear')}
                onPress={() => onChange('')}
              />
            )
          }
        />
      </ListHead>
    )
  );
};

export default ItemFinder;
