import {LIMITS} from '@dallal/rules/limits';
import {useTranslation} from 'react-i18next';
import {Label} from '../../assets/css/Kit/Controls.styles';
import {Gallery} from '../../assets/css/Kit/Lot.styles';
import {CATEGORY_LOOKS} from '../../constants/categories';
import useFormat from '../../hooks/useFormat';
import useRunningLate from '../../hooks/useRunningLate';
import Badge from '../Kit/Badge';
import Card from '../Kit/Card';
import Divider from '../Kit/Divider';
import Icon from '../Kit/Icon';
import Stack from '../Kit/Stack';
import StatusPill from '../Kit/StatusPill';
import Text from '../Kit/Text';
import SellerLine from './SellerLine';

const highlightsOf = ({coverUrl, items}) =>
  [...new Set([coverUrl, ...items.map(item => item.photoUrls[0])])]
    .filter(Boolean)
    .slice(0, LIMITS.photos);

const Fact = ({icon, children}) => (
  <Stack row gap={2}>
    <Icon name={icon} size={18} tone="brand" />
    <Label variant="label">{children}</Label>
  </Stack>
);

const ShowOverview = ({show}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const late = useRunningLate(show);
  const photos = highlightsOf(show);

  return (
    <>
      {photos.length > 0 && <Gallery urls={photos} label={show.title} />}
      <Card>
        <Stack row wrap gap={1.5}>
          <StatusPill status={show.status} scheduledAt={show.scheduledAt} />
          {show.categories.map(category => (
            <Badge
              key={category}
              icon={CATEGORY_LOOKS[category].icon}
              label={format.category(category)}
            />
          ))}
        </Stack>
        <Stack gap={1.5}>
          <Text role="heading" variant="title" maxScale={1.4}>
            {show.title}
          </Text>
          <Fact icon="calendar-outline">
            {late ? format.when(show.scheduledAt) : format.showTime(show)}
          </Fact>
          <Fact icon="cash-outline">
            {t('browse.show.currency', {
              currency: format.currency(show.currency),
            })}
          </Fact>
        </Stack>
        <Divider />
        <SellerLine seller={show.seller} following={show.following} />
      </Card>
    </>
  );
};

export default ShowOverview;
