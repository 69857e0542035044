import {useTranslation} from 'react-i18next';
import ShowForm from './ShowForm';
import ShowItems from './ShowItems';
import WithShow from './WithShow';

const ShowEditor = ({navigation, route}) => {
  const {t} = useTranslation();
  const {showId, tab = 'items'} = route.params ?? {};
  const title = t(showId ? 'selling.show.edit' : 'selling.show.new');
  const toItems = ({id}) => navigation.setParams({showId: id, tab: 'items'});

  if (!showId) {
    return <ShowForm title={title} onItems={toItems} />;
  }
  return (
    <WithShow key={showId} showId={showId} title={title}>
      {(show, {refetch}) =>
        tab === 'items' ? (
          <ShowItems
            show={show}
            onRefresh={refetch}
            onDetails={() => navigation.setParams({tab: 'details'})}
          />
        ) : (
          <ShowForm title={title} show={show} onItems={toItems} />
        )
      }
    </WithShow>
  );
};

export default ShowEditor;
