import PagedList from '../Kit/PagedList';
import ShowCard from '../Kit/ShowCard';

const renderItem = ({item}) => <ShowCard show={item} />;

const ShowGrid = props => <PagedList grid renderItem={renderItem} {...props} />;

export default ShowGrid;
