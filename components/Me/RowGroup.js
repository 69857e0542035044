import {Children, Fragment} from 'react';
import Card from '../Kit/Card';
import Divider from '../Kit/Divider';

const RowGroup = ({title, children}) => (
  <Card flush title={title}>
    {Children.toArray(children).map((row, index) => (
      <Fragment key={row.key}>
        {index > 0 && <Divider />}
        {row}
      </Fragment>
    ))}
  </Card>
);

export default RowGroup;
