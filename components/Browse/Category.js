import useFormat from '../../hooks/useFormat';
import Screen from '../Kit/Screen';
import ShowFeed from './ShowFeed';

const Category = ({route}) => {
  const format = useFormat();
  const {category, tab} = route.params;
  return (
    <Screen wide title={format.category(category)}>
      <ShowFeed category={category} firstTab={tab} />
    </Screen>
  );
};

export default Category;
