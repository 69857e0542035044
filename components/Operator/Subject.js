import useFormat from '../../hooks/useFormat';
import Avatar from '../Kit/Avatar';
import Stack from '../Kit/Stack';
import Text from '../Kit/Text';

const Subject = ({person, since}) => {
  const format = useFormat();
  return (
    <Stack row>
      <Avatar person={person} />
      <Stack grow gap={0}>
        <Text weight="semibold">{format.name(person)}</Text>
        <Text variant="caption" tone="muted">
          {format.when(since)}
        </Text>
      </Stack>
    </Stack>
  );
};

export default Subject;
