import {useTheme} from 'styled-components/native';
import {Tile} from '../../assets/css/Kit/Surfaces.styles';
import IconTile from './IconTile';
import Text from './Text';

const variantFor = size =>
  size >= 64 ? 'display' : size >= 36 ? 'heading' : 'caption';

// Alone, ه looks like the digit ٥, so Arabic writes that initial joined.
const initialOf = ([letter]) => (letter === 'ه' ? 'هـ' : letter);

const Avatar = ({person, size = 40}) => {
  const theme = useTheme();
  if (person.deleted || !person.displayName) {
    return <IconTile round icon="person" tone="muted" size={size} />;
  }
  const tones = Object.values(theme.colors.tabs);
  const tone = tones[person.id.charCodeAt(0) % tones.length];
  return (
    <Tile aria-hidden $round $tone={tone} $size={size}>
      <Text
        variant={variantFor(size)}
        weight="semibold"
        tone={theme.ink(tone)}
        maxScale={1}>
        {initialOf(person.displayName.toUpperCase())}
      </Text>
    </Tile>
  );
};

export default Avatar;
