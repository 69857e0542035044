import {
  Segment,
  SegmentBar,
  SegmentMark,
} from '../../assets/css/Kit/Controls.styles';
import Text from './Text';

const Segments = ({options, value, onChange, style}) => (
  <SegmentBar role="tablist" style={style}>
    {options.map(option => {
      const selected = option.value === value;
      return (
        <Segment
          key={option.value}
          role="tab"
          label={option.label}
          aria-selected={selected}
          onPress={() => onChange(option.value)}>
          <Text
            variant="label"
            weight="semibold"
            maxScale={1.6}
            tone={selected ? 'brand' : 'muted'}>
            {option.label}
          </Text>
          {selected && <SegmentMark />}
        </Segment>
      );
    })}
  </SegmentBar>
);

export default Segments;
