import {useTranslation} from 'react-i18next';
import {useTheme} from 'styled-components/native';
import {Grid, GridCell} from '../../assets/css/Kit/States.styles';
import Card from './Card';
import Skeleton from './Skeleton';
import Stack from './Stack';

const times = (length, draw) => Array.from({length}, (_, key) => draw(key));

const Lines = props => (
  <Stack gap={2} {...props}>
    <Skeleton width="85%" />
    <Skeleton width="50%" />
  </Stack>
);

const Rows = ({count = 4}) =>
  times(count, key => (
    <Card key={key}>
      <Stack row>
        <Skeleton width={56} height={56} radius="md" />
        <Lines grow />
      </Stack>
    </Card>
  ));

const Cards = () => {
  const {columns, size} = useTheme();
  return (
    <Grid>
      {times(columns * 2, key => (
        <GridCell key={key}>
          <Card flush>
            <Skeleton height={size(150)} radius="lg" />
            <Lines pad={3} />
          </Card>
        </GridCell>
      ))}
    </Grid>
  );
};

const Detail = () => (
  <>
    <Skeleton height={180} radius="lg" />
    <Rows count={2} />
  </>
);

const SHAPES = {rows: Rows, cards: Cards, detail: Detail};

const SkeletonList = ({shape = 'rows', ...props}) => {
  const {t} = useTranslation();
  const Shape = SHAPES[shape];
  return (
    <Stack
      accessible
      role="progressbar"
      aria-label={t('kit.loading')}
      {...props}>
      <Shape />
    </Stack>
  );
};

export default SkeletonList;
