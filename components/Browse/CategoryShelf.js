import {CATEGORIES} from '@dallal/rules/catalogue';
import {useNavigation} from '@react-navigation/native';
import {Shelf, ShelfPlace} from '../../assets/css/Home.styles';
import {CATEGORY_LOOKS} from '../../constants/categories';
import useFormat from '../../hooks/useFormat';
import IconTile from '../Kit/IconTile';
import Text from '../Kit/Text';

const CategoryShelf = ({tab}) => {
  const navigation = useNavigation();
  const format = useFormat();
  return (
    <Shelf keyboardShouldPersistTaps="handled">
      {CATEGORIES.map(category => (
        <ShelfPlace
          key={category}
          label={format.category(category)}
          onPress={() => navigation.navigate('Category', {category, tab})}>
          <IconTile
            icon={CATEGORY_LOOKS[category].icon}
            tone={CATEGORY_LOOKS[category].color}
            size={54}
          />
          <Text variant="caption" weight="medium" maxScale={1.6}>
            {format.category(category)}
          </Text>
        </ShelfPlace>
      ))}
    </Shelf>
  );
};

export default CategoryShelf;
