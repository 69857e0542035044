import useFormat from '../../hooks/useFormat';
import Avatar from '../Kit/Avatar';
import Card from '../Kit/Card';
import Stack from '../Kit/Stack';
import Stars from '../Kit/Stars';
import Text from '../Kit/Text';

const RatingCard = ({rating: {buyer, stars, comment, createdAt}}) => {
  const format = useFormat();
  return (
    <Card>
      <Stack row>
        <Avatar person={buyer} />
        <Stack grow gap={0}>
          <Text variant="label" weight="semibold">
            {format.name(buyer)}
          </Text>
          <Stack row wrap gap={2}>
            <Stars value={stars} />
            <Text variant="caption" tone="muted">
              {format.day(createdAt)}
            </Text>
          </Stack>
        </Stack>
      </Stack>
      {comment ? <Text>{comment}</Text> : null}
    </Card>
  );
};

export default RatingCard;
